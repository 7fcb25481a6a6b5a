import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { ReportSheet } from '@/components/report/ReportSheet';
import { Screen } from '@/components/ui/Screen';
import type { HeaderAction } from '@/components/ui/ScreenHeader';

import { ResultHeader } from './ResultHeader';
import type { ResultProps } from './resultProps';
import { ResultSummary } from './ResultSummary';

interface ResultFrameProps extends PropsWithChildren, ResultProps {
  title: string;
  footer?: ReactNode;
}

/** A screen with the result's gauge under its title, and an action that shares its report. */
export function ResultFrame({
  tree,
  assessment,
  title,
  footer,
  children,
}: ResultFrameProps): ReactElement {
  const [isReportOpen, setIsReportOpen] = useState(false);
  const shareAction: HeaderAction = {
    icon: 'share-variant-outline',
    label: 'Share as PDF',
    onPress: () => setIsReportOpen(true),
  };
  return (
    <Screen
      header={
        <ResultHeader title={title} tree={tree} assessment={assessment} action={shareAction} />
      }
      hero={<ResultSummary assessment={assessment} />}
      footer={footer}
    >
      {children}
      <ReportSheet
        tree={tree}
        assessment={assessment}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Screen>
  );
}
