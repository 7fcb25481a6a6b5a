import type { ReactElement } from 'react';

import { formatPercent } from '@/domain/numbers';

import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. */
  progress: number;
}

/** Fills a screen during long work. The screen's footer holds its Cancel button. */
export function ProgressState({ progress, ...stateProps }: ProgressStateProps): ReactElement {
  return (
    <EmptyState {...stateProps}>
      <ProgressBar label={stateProps.title} progress={progress} />
      <AppText variant="figure" align="center">
        {formatPercent(progress)}
      </AppText>
    </EmptyState>
  );
}
