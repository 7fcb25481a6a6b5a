import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from '@/components/map/LocationBanner';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import { formatDistance } from '@/domain/inventory/coordinates';
import { useAdapters } from '@/hooks/useAdapters';
import type { TreeFormMethods } from '@/hooks/useTreeForm';
import { useTreePosition } from '@/hooks/useTreePosition';
import { useUnits } from '@/hooks/useUnits';

import { CoordinateField } from './CoordinateField';
import { PositionMap } from './PositionMap';

/** A less accurate fix can lie on a neighbouring tree. */
const MAX_GOOD_ACCURACY_M = 15;

export function PositionCard({ form }: { form: TreeFormMethods }): ReactElement {
  const units = useUnits();
  const { MapView } = useAdapters().map;
  const { position, accuracyM, problem, isLocating, setPosition, moveToDevice } =
    useTreePosition(form);
  const isFixPoor = accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M;
  const manualAdvice = MapView
    ? 'Place the pin by hand, or type the coordinates.'
    : 'Type the coordinates instead.';
  const fieldProps = { control: form.control, onPastePair: setPosition };

  return (
    <Card variant="flush">
      {MapView && <PositionMap MapView={MapView} position={position} onChange={setPosition} />}
      <View style={styles.controls}>
        <View>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              Position
            </AppText>
            {accuracyM !== null && (
              <Badge
                tone={isFixPoor ? 'monitor' : 'stable'}
                icon="crosshairs-gps"
                label={`Accurate to ${formatDistance(accuracyM, units)}`}
              />
            )}
          </View>
          <AppText variant="caption" color={colors.textMuted}>
            {MapView
              ? 'Tap the map, or hold and drag the pin.'
              : 'Use your location, or type it in.'}
          </AppText>
        </View>
        {problem && <LocationBanner problem={problem} detail={manualAdvice} />}
        {isFixPoor && <Banner message="This position is only rough" detail={manualAdvice} />}
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          variant="outline"
          isLoading={isLocating}
          onPress={moveToDevice}
        />
        <ButtonRow>
          <CoordinateField {...fieldProps} axis="lat" label="Latitude" />
          <CoordinateField {...fieldProps} axis="lon" label="Longitude" />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, padding: spacing.insideCard },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 2,
  },
});
