import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import { normaliseTag } from '@/domain/inventory/tags';
import type { Tree } from '@/domain/records';
import { useFeedback } from '@/hooks/useFeedback';
import { useSaveTrees } from '@/hooks/useSaveTrees';
import { DuplicateTagError } from '@/services/storage/treeValidation';
import type { RefusedChange } from '@/services/sync/syncActivity';

import { OpenTreeButton } from './OpenTreeButton';
import { ProblemCard } from './ProblemCard';
import { RECORD_NOUNS } from './syncTexts';
import { TagForm } from './TagForm';

export function RefusedChangeCard({ change }: { change: RefusedChange }): ReactElement {
  const { code, table, tree } = change;
  if (code === 'duplicateTag' && tree) return <DuplicateTagCard tree={tree} />;
  const subject = tree ? `this change to ${formatTreeTitle(tree)}` : 'this change';
  return (
    <ProblemCard
      icon="cloud-cancel-outline"
      tone="critical"
      title={`${RECORD_NOUNS[table]} not accepted`}
      message={`The server refused ${subject}. It is safe on this phone. Check its values or update Windfirm, then retry.`}
    >
      {tree && <OpenTreeButton treeId={tree.id} />}
    </ProblemCard>
  );
}

function DuplicateTagCard({ tree }: { tree: Tree }): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const { mutateAsync: saveTrees } = useSaveTrees();
  const { showToast } = useFeedback();

  async function renameTree(tag: string): Promise<void> {
    if (normaliseTag(tag) === normaliseTag(tree.tag)) throw new DuplicateTagError(tag);
    await saveTrees([{ ...tree, tag }]);
    setIsRenaming(false);
    showToast(`Renamed to ${tag}`, 'success');
  }

  return (
    <>
      <ProblemCard
        icon="tag-multiple-outline"
        tone="critical"
        title={`Tag ${tree.tag} is already in use`}
        message={`Another device gave this tag to a different tree. Rename your ${tree.speciesName || 'tree'} to sync it with its assessments.`}
      >
        <OpenTreeButton treeId={tree.id} />
        <Button label="Rename" onPress={() => setIsRenaming(true)} />
      </ProblemCard>
      <Sheet title="Rename tree" isOpen={isRenaming} onClose={() => setIsRenaming(false)}>
        <TagForm
          initialTag={tree.tag}
          hint="Choose a tag that none of your other trees has."
          submitLabel="Save tag"
          saveTag={renameTree}
        />
      </Sheet>
    </>
  );
}
