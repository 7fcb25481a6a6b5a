import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { NoteRow } from '@/components/ui/NoteRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatDate } from '@/domain/dates';
import { formatPosition } from '@/domain/inventory/coordinates';
import type { Tree } from '@/domain/records';

export function TreeFactsCard({ tree }: { tree: Tree }): ReactElement {
  return (
    <ListCard>
      <ValueRow label="Tag" value={tree.tag} />
      {tree.speciesName !== '' && <ValueRow label="Species" value={tree.speciesName} />}
      {tree.siteName !== '' && <ValueRow label="Site" value={tree.siteName} />}
      <ValueRow label="Position" value={formatPosition(tree)} />
      <ValueRow label="Added" value={formatDate(tree.createdAt)} />
      {tree.notes !== '' && <NoteRow label="Notes" text={tree.notes} />}
    </ListCard>
  );
}
