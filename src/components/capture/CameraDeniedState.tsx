import type { PropsWithChildren, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function CameraDeniedState(props: PropsWithChildren<{ isOnDark?: boolean }>): ReactElement {
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="monitor"
      title="Camera access is off"
      message="Scanning needs the camera. You can still measure by hand or import a scan."
      {...props}
    />
  );
}
