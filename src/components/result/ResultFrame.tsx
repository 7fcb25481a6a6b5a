import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { type HeaderAction, ScreenHeader } from '@/components/ui/ScreenHeader';

import { formatResultSubtitle, type ResultProps } from './resultProps';
import { ResultSummary } from './ResultSummary';

interface ResultFrameProps extends PropsWithChildren, ResultProps {
  title: string;
  action?: HeaderAction;
  footer?: ReactNode;
}

/** A screen with the result's gauge under its title. */
export function ResultFrame({
  tree,
  assessment,
  title,
  action,
  footer,
  children,
}: ResultFrameProps): ReactElement {
  const subtitle = formatResultSubtitle({ tree, assessment });
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} action={action} />}
      hero={<ResultSummary assessment={assessment} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
