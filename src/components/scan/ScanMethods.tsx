import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraDeniedState } from '@/components/capture/CameraDeniedState';
import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useIsCameraDenied } from '@/hooks/useIsCameraDenied';

import { ScanIllustration } from './ScanIllustration';
import { useScanMethods } from './useScanMethods';

/** In a shorter window, the illustration would push every method off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 740;

function Introduction(): ReactElement {
  const isCameraDenied = useIsCameraDenied();
  const window = useWindowDimensions();
  if (isCameraDenied) return <CameraDeniedState />;
  return (
    <>
      {window.height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <ScanIllustration />}
      <View style={styles.introduction}>
        <AppText role="heading" variant="subtitle" align="center">
          Capture its true shape
        </AppText>
        <AppText color={colors.textMuted} align="center">
          A scan follows flutes that a tape misses.
        </AppText>
      </View>
    </>
  );
}

/** The Geometry scan step before there is a scan. */
export function ScanMethods({ hasPendingCapture }: { hasPendingCapture: boolean }): ReactElement {
  const navigation = useNavigation();
  const methods = useScanMethods();
  return (
    <>
      {hasPendingCapture ? <GroupHeading title="Other ways" /> : <Introduction />}
      <ListCard>
        {methods.map((method) => (
          <ListRow key={method.title} {...method} />
        ))}
        <ListRow
          icon="ruler"
          title="Use manual measurements"
          subtitle="Enough for a round, regular trunk"
          onPress={() => navigation.dispatch(StackActions.replace('Measurements'))}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingHorizontal: 8, paddingVertical: 4 },
});
