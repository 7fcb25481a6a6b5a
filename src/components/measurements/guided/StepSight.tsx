import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClinometerSight } from '@/components/instruments/ClinometerSight';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Position } from '@/domain/instruments/routines/stages';
import { MEASURANDS } from '@/domain/measurements/fields';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useUnits } from '@/hooks/useUnits';
import { useZeroOffset } from '@/hooks/useZeroOffset';

import { getPrompt } from './prompts';

interface StepSightProps {
  position: Position;
  onCapture: (inclinationDeg: number) => void;
}

/** Sights a step's target through the camera, or along the phone's edge if that is denied. */
export function StepSight({ position, onCapture }: StepSightProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const cameraPermission = useCameraPermission();
  const axis = cameraPermission === 'denied' ? 'edge' : 'camera';
  const { offsetDeg } = useZeroOffset(axis);

  return (
    <ClinometerSight
      {...getPrompt(position, units)}
      axis={axis}
      cameraPermission={cameraPermission}
      onCapture={onCapture}
      header={
        <ScreenHeader
          variant="transparent"
          title={MEASURANDS[position.stage.measurand].label}
          subtitle={`Clinometer · ${offsetDeg === null ? 'Not calibrated' : 'Calibrated'}`}
          action={{
            icon: 'tune-vertical',
            label: 'Calibrate',
            onPress: () => navigation.navigate('ClinometerCalibration', { axis }),
          }}
        />
      }
    />
  );
}
