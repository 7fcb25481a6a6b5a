import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CameraPermission } from '@/adapters/camera/cameraAdapter';
import { ClinometerSight } from '@/components/instruments/ClinometerSight';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { SightAxis } from '@/domain/instruments/clinometer';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useZeroCalibration } from '@/hooks/useZeroCalibration';

const PROMPTS = {
  camera: [
    {
      title: 'Sight a mark on another tree',
      hint: 'Pick two trunks ten paces apart. Hold the camera beside a mark on the first.',
    },
    {
      title: 'Now sight back',
      hint: 'Hold the camera beside the mark you just sighted, and aim at the first one.',
    },
  ],
  edge: [
    {
      title: 'Stand the phone on its long edge',
      hint: 'Use a firm surface. It need not be level.',
    },
    { title: 'Now turn it end for end', hint: 'Put it back on the same edge and the same spot.' },
  ],
};

interface CalibrationProps {
  axis: SightAxis;
  cameraPermission?: CameraPermission;
}

function Calibration({ axis, cameraPermission }: CalibrationProps): ReactElement {
  const { sightIndex, addSight } = useZeroCalibration(axis);
  return (
    <ClinometerSight
      {...PROMPTS[axis][sightIndex]}
      axis={axis}
      cameraPermission={cameraPermission}
      onCapture={addSight}
      header={
        <ScreenHeader
          variant="transparent"
          title="Calibrate zero"
          subtitle={`Step ${sightIndex + 1} of 2`}
        />
      }
    />
  );
}

function CameraCalibration(): ReactElement {
  return <Calibration axis="camera" cameraPermission={useCameraPermission()} />;
}

export function ClinometerCalibrationScreen({
  route,
}: StaticScreenProps<{ axis: SightAxis }>): ReactElement {
  return route.params.axis === 'camera' ? <CameraCalibration /> : <Calibration axis="edge" />;
}
