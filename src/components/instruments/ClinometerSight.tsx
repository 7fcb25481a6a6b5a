import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraPermission } from '@/adapters/camera/cameraAdapter';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors, contentColumn, spacing } from '@/constants/theme';
import { hasMovedFrom, type SightAxis } from '@/domain/instruments/clinometer';
import { useAdapters } from '@/hooks/useAdapters';
import { useClinometer } from '@/hooks/useClinometer';

import { AngleReadout } from './AngleReadout';
import { SightPicture } from './SightPicture';

interface ClinometerSightProps {
  header: ReactElement;
  axis: SightAxis;
  /** Omitted when the camera is not used. */
  cameraPermission?: CameraPermission;
  title: string;
  hint: string;
  onCapture: (inclinationDeg: number) => void;
}

/** A full-screen sight that captures the phone's angle once it is steady. */
export function ClinometerSight({
  header,
  axis,
  cameraPermission,
  title,
  hint,
  onCapture,
}: ClinometerSightProps): ReactElement {
  const { deviceSettings } = useAdapters();
  const insets = useSafeAreaInsets();
  const reading = useClinometer(axis);
  const hasCamera = cameraPermission === 'granted';
  // A double tap would otherwise capture one line of sight as both angles of a calibration.
  const [capturedDeg, setCapturedDeg] = useState<number | null>(null);
  if (capturedDeg !== null && reading && hasMovedFrom(capturedDeg, reading)) setCapturedDeg(null);
  const canCapture = reading?.isSteady && capturedDeg === null && (axis === 'edge' || hasCamera);

  function captureAngle(): void {
    if (!reading) return;
    setCapturedDeg(reading.inclinationDeg);
    onCapture(reading.inclinationDeg);
  }

  return (
    <View style={styles.screen}>
      {header}
      <View style={[styles.body, { paddingBottom: insets.bottom + spacing.screenEdge }]}>
        <SightPicture axis={axis} hasCamera={hasCamera} reading={reading} />
        {cameraPermission === 'denied' && (
          <Banner
            icon="camera-off-outline"
            message="The camera isn’t allowed"
            detail={axis === 'edge' ? 'Sight along the long edge.' : undefined}
            action={{ label: 'Settings', onPress: deviceSettings.openSettings }}
          />
        )}
        <Card variant="dark">
          <View aria-live="polite">
            <AppText role="heading" variant="heading" color={colors.textOnPrimary}>
              {title}
            </AppText>
            <AppText variant="caption" color={colors.textMutedOnPrimary}>
              {hint}
            </AppText>
          </View>
          <AngleReadout reading={reading} />
          <Button
            label="Capture angle"
            icon="target"
            variant="accent"
            isDisabled={!canCapture}
            onPress={captureAngle}
          />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundDark },
  body: { ...contentColumn, flex: 1, gap: spacing.betweenCards, paddingHorizontal: 12 },
});
