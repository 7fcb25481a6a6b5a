import type { ReactElement } from 'react';

import type { OutgoingFile } from '@/adapters/sharing/sharingAdapter';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatNumber } from '@/domain/numbers';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KB))} kB`
    : `${formatNumber(sizeBytes / BYTES_PER_MB, 1)} MB`;
}

export function FileRow({ file, icon }: { file: OutgoingFile; icon: IconName }): ReactElement {
  // Non-breaking hyphens keep the name's date on one line.
  const title = file.name.replace(/(\d)-(?=\d)/g, '$1\u2011');
  return <ListRow icon={icon} title={title} subtitle={formatFileSize(file.getSizeBytes())} />;
}
