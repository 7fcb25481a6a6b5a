import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

interface SatelliteButtonProps {
  isSatellite: boolean;
  onChange: (isSatellite: boolean) => void;
}

export function SatelliteButton({ isSatellite, onChange }: SatelliteButtonProps): ReactElement {
  return (
    <IconButton
      icon={isSatellite ? 'layers' : 'layers-outline'}
      label={isSatellite ? 'Show street map' : 'Show satellite view'}
      onPress={() => onChange(!isSatellite)}
    />
  );
}
