import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { colors } from '@/constants/theme';
import { formatNumber } from '@/domain/numbers';

interface SyncSectionProps extends PropsWithChildren {
  title: string;
  items: readonly unknown[];
  omittedCount?: number;
}

/** A titled group of the Sync screen. Renders nothing if it has no items. */
export function SyncSection({
  title,
  items,
  omittedCount = 0,
  children,
}: SyncSectionProps): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <GroupHeading title={title} />
      {children}
      {omittedCount > 0 && (
        <AppText variant="caption" color={colors.textMuted} align="center">
          and {formatNumber(omittedCount)} more
        </AppText>
      )}
    </>
  );
}
