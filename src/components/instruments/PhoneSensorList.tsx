import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { SightAxis } from '@/domain/instruments/clinometer';
import { formatAngle } from '@/domain/measurements/describeMeasurement';
import { usePhoneCapabilities } from '@/hooks/usePhoneCapabilities';
import { useZeroOffset } from '@/hooks/useZeroOffset';

const UNAVAILABLE_TEXT = 'This phone has no such sensor';

const CLINOMETERS = {
  camera: { icon: 'camera-outline', title: 'Clinometer, camera sight' },
  edge: { icon: 'angle-acute', title: 'Clinometer, along the edge' },
} as const;

function ClinometerRow({ axis }: { axis: SightAxis }): ReactElement {
  const navigation = useNavigation();
  const { offsetDeg } = useZeroOffset(axis);
  return (
    <ListRow
      {...CLINOMETERS[axis]}
      subtitle={
        offsetDeg === null ? 'Calibrate its zero' : `Zero corrected by ${formatAngle(offsetDeg)}`
      }
      onPress={() => navigation.navigate('ClinometerCalibration', { axis })}
    />
  );
}

export function PhoneSensorList(): ReactElement | null {
  const capabilities = usePhoneCapabilities();
  if (!capabilities) return null;
  const hasClinometer = capabilities.includes('inclination');
  const hasBarometer = capabilities.includes('pressure');
  return (
    <>
      <GroupHeading title="This phone" variant="muted" />
      <ListCard>
        {hasClinometer && <ClinometerRow axis="camera" />}
        {hasClinometer ? (
          <ClinometerRow axis="edge" />
        ) : (
          <ListRow
            icon="angle-acute"
            tone="unassessed"
            title="Clinometer"
            subtitle={UNAVAILABLE_TEXT}
          />
        )}
        <ListRow
          icon="gauge"
          tone={hasBarometer ? 'primary' : 'unassessed'}
          title="Barometer"
          subtitle={hasBarometer ? 'Gives height on a climb' : UNAVAILABLE_TEXT}
        />
      </ListCard>
    </>
  );
}
