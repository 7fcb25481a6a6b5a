import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAdapters } from '@/hooks/useAdapters';
import type { LocationProblem } from '@/services/location/locateDevice';

const PROBLEM_MESSAGES: Record<LocationProblem, string> = {
  denied: 'Location access is denied',
  servicesOff: 'Location is switched off on this phone',
  noFix: 'Can’t find your location here',
};

interface LocationBannerProps {
  problem: LocationProblem;
  /** What the user can still do, or what needs the location. */
  detail: string;
}

export function LocationBanner({ problem, detail }: LocationBannerProps): ReactElement {
  const { deviceSettings } = useAdapters();
  const settingsAction = {
    label: 'Settings',
    accessibilityLabel: 'Open device settings',
    onPress: () => deviceSettings.openSettings(),
  };
  return (
    <Banner
      icon="crosshairs-off"
      message={PROBLEM_MESSAGES[problem]}
      detail={detail}
      action={problem === 'noFix' ? undefined : settingsAction}
    />
  );
}
