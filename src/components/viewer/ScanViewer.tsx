import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount } from '@/domain/numbers';
import { useScanScene, type ScanProblem } from '@/hooks/useScanScene';

import { TreeViewer, type ViewerSubject } from './TreeViewer';
import { ViewerFrame } from './ViewerFrame';

interface ScanViewerProps extends ViewerSubject {
  scanId: string;
  /** The way forward while the scan cannot be shown. */
  fallbackAction: { label: string; onPress: () => void };
}

const PROBLEMS: Record<ScanProblem, ComponentProps<typeof EmptyState>> = {
  unavailable: {
    icon: 'cloud-off-outline',
    tone: 'monitor',
    title: 'This scan isn’t on this phone',
    message: 'It needs a connection to download, and the phone that made it must have synced.',
  },
  unreadable: {
    icon: 'file-alert-outline',
    tone: 'critical',
    title: 'Can’t open this scan',
    message: 'Its file could not be read. Your sections and results are not affected.',
  },
};

const DOWNLOADING = {
  icon: 'cloud-download-outline',
  title: 'Downloading the scan',
  message: 'It stays on this phone, so next time it opens without signal.',
} as const;
const OPENING = {
  icon: 'cube-scan',
  title: 'Opening the scan',
  message: 'Finding the trunk and shading its surface.',
} as const;

/** Loads the scan, downloading it if necessary, and shows it or the reason why it cannot. */
export function ScanViewer({ scanId, fallbackAction, ...subject }: ScanViewerProps): ReactElement {
  const state = useScanScene(scanId);
  if (state.status === 'ready') {
    const { scene, scan } = state;
    const sourceLabel = formatCount(scan.model.cloud.positions.length / 3, 'point');
    return <TreeViewer {...subject} sourceLabel={sourceLabel} scene={scene} scan={scan} />;
  }
  return (
    <ViewerFrame subtitle={subject.treeTag}>
      {state.status === 'blocked' ? (
        <EmptyState {...PROBLEMS[state.problem]} isOnDark>
          {state.retry && <Button label="Try again" variant="accent" onPress={state.retry} />}
          <Button {...fallbackAction} variant="onDark" />
        </EmptyState>
      ) : (
        <EmptyState {...(state.isDownloading ? DOWNLOADING : OPENING)} isOnDark>
          <View style={styles.progress}>
            <ProgressBar label="Loading the scan" progress={state.progress} isOnDark />
          </View>
          <Button {...fallbackAction} variant="onDark" />
        </EmptyState>
      )}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: 16 },
});
