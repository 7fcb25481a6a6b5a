import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useSharingConditions } from '@dev/standIns/sharing/browserSharing';

import { DevSection } from './DevSection';

export function ExportSection(): ReactElement {
  const { isStorageFull } = useSharingConditions();
  return (
    <DevSection title="Export">
      <Chip
        role="checkbox"
        label="Storage full"
        isSelected={isStorageFull}
        onPress={() => useSharingConditions.setState({ isStorageFull: !isStorageFull })}
      />
    </DevSection>
  );
}
