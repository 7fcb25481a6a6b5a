import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExportContents } from '@/components/export/ExportContents';
import { ExportOverview } from '@/components/export/ExportOverview';
import { ScopePicker } from '@/components/export/ScopePicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { MAX_IMAGE_COUNT, refreshScope, type ExportScope } from '@/domain/export/exportScope';
import { formatCount, formatNumber } from '@/domain/numbers';
import type { Tree } from '@/domain/records';
import { useExportCounts } from '@/hooks/useExportCounts';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTrees } from '@/hooks/useTrees';

const HEADER_TEXTS = { title: 'Export', overline: 'For the office and your clients' };
const SCOPE_KINDS: Option<ExportScope['kind']>[] = [
  { value: 'all', label: 'All' },
  { value: 'site', label: 'Site' },
  { value: 'status', label: 'Status' },
  { value: 'tree', label: 'One tree' },
];

export function ExportScreen(): ReactElement {
  const { data: trees } = useTrees();
  const insets = useSafeAreaInsets();
  return (
    // The tab bar already keeps the footer clear of the home indicator.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      {trees.length === 0 ? <EmptyExport /> : <ExportForm trees={trees} />}
    </SafeAreaInsetsContext>
  );
}

function ExportForm({ trees }: { trees: readonly Tree[] }): ReactElement {
  const navigation = useNavigation();
  const { isAwaitingFirstPull } = useSyncStatus();
  const [kind, setKind] = useState<ExportScope['kind']>('all');
  const [chosenScope, setChosenScope] = useState<ExportScope | null>({ kind: 'all' });
  const scope = chosenScope && refreshScope(chosenScope, trees);
  const [includesImages, setIncludesImages] = useState(true);
  const { treeCount, assessmentCount, resultCount } = useExportCounts(scope);
  // On a small phone the overview and the footer would leave no room for the search results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const imageCount = includesImages ? resultCount : 0;
  const hasTooManyImages = imageCount > MAX_IMAGE_COUNT;

  function selectKind(selectedKind: ExportScope['kind']): void {
    setKind(selectedKind);
    setChosenScope(selectedKind === 'all' ? { kind: 'all' } : null);
  }

  const exportButton = (
    <Button
      label={scope ? `Export ${formatCount(treeCount, 'tree')}` : `Choose a ${kind}`}
      icon="file-export-outline"
      isDisabled={treeCount === 0 || hasTooManyImages}
      onPress={() => scope && navigation.navigate('ExportProgress', { scope, includesImages })}
    />
  );

  return (
    <Screen
      header={
        <TabHeader {...HEADER_TEXTS}>
          {!isKeyboardVisible && (
            <ExportOverview
              treeCount={treeCount}
              assessmentCount={assessmentCount}
              imageCount={imageCount}
            />
          )}
        </TabHeader>
      }
      footer={!isKeyboardVisible && exportButton}
    >
      {hasTooManyImages && (
        <Banner
          message="Too many images"
          detail={`One ZIP holds ${formatNumber(MAX_IMAGE_COUNT)}. Export fewer trees, or no images.`}
          action={{
            label: 'No images',
            onPress: () => setIncludesImages(false),
          }}
        />
      )}
      {isAwaitingFirstPull && (
        <Banner
          message="Your records are still arriving"
          detail="An export made now holds only what is on this phone."
        />
      )}
      <SegmentedControl
        label="Trees to export"
        options={SCOPE_KINDS}
        value={kind}
        onChange={selectKind}
      />
      {kind !== 'all' && (
        <ScopePicker key={kind} kind={kind} scope={scope} onChange={setChosenScope} />
      )}
      <GroupHeading title="In the ZIP" />
      <ExportContents
        includesImages={includesImages}
        onToggleImages={() => setIncludesImages(!includesImages)}
      />
      <Banner
        tone="primary"
        icon="file-document-outline"
        message="Need a report for a client?"
        detail="Open a result and tap Share for a PDF."
      />
    </Screen>
  );
}

function EmptyExport(): ReactElement {
  const navigation = useNavigation();
  const { isAwaitingFirstPull } = useSyncStatus();
  return (
    <Screen header={<TabHeader {...HEADER_TEXTS} />}>
      {isAwaitingFirstPull ? (
        <LoadingState message="Fetching your trees…" />
      ) : (
        <EmptyState
          icon="folder-zip-outline"
          title="Nothing to export yet"
          message="Once you have trees, share them from here as spreadsheets, a map layer and result images."
        >
          <Button
            label="Add tree"
            icon="plus"
            onPress={() => navigation.navigate('TreeForm', {})}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
