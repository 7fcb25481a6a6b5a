import type { ReactElement } from 'react';

import { type HeaderAction, ScreenHeader } from '@/components/ui/ScreenHeader';

import type { ResultProps } from './resultProps';

interface ResultHeaderProps extends ResultProps {
  title: string;
  action?: HeaderAction;
}

export function ResultHeader({ tree, assessment, title, action }: ResultHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={title}
      subtitle={tree.tag}
      subtitleSuffix={`Assessment ${assessment.sequence}`}
      action={action}
    />
  );
}
