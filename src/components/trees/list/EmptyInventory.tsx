import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { TreeFigure } from '@/components/illustrations/TreeFigure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const DRAWING_WIDTH = 250;
const DRAWING_HEIGHT = 204;
const GROUND_Y = 186;
/** Leaves room for the actions on a small phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.24;

function GroveIllustration(): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(DRAWING_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <Svg
      aria-hidden
      width={DRAWING_WIDTH}
      height={height}
      viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
    >
      <Circle cx={125} cy={102} r={102} fill={colors.primaryTint} />
      <TreeFigure
        x={54}
        groundY={GROUND_Y}
        height={98}
        crownBase={24}
        crownWidth={66}
        opacity={0.55}
      />
      <TreeFigure
        x={201}
        groundY={GROUND_Y}
        height={108}
        crownBase={26}
        crownWidth={72}
        opacity={0.55}
      />
      <TreeFigure x={125} groundY={GROUND_Y} height={170} crownBase={42} crownWidth={116} />
      <Path
        d={`M4 ${GROUND_Y}H246`}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function EmptyInventory(): ReactElement {
  const navigation = useNavigation();
  const { kind, description, isAwaitingFirstPull } = useSyncStatus();
  if (isAwaitingFirstPull) return <LoadingState message="Fetching your trees…" />;
  return (
    <>
      {kind === 'failing' && (
        <Banner tone="critical" message={description} detail="Synced trees may be missing." />
      )}
      <EmptyState
        illustration={<GroveIllustration />}
        title="No trees yet"
        message="Add the tree in front of you, then see how it stands up to wind."
      >
        <Button label="Add tree" icon="plus" onPress={() => navigation.navigate('TreeForm', {})} />
        <TextButton label="Import a tree list" onPress={() => navigation.navigate('TreeImport')} />
      </EmptyState>
    </>
  );
}
