import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryState {
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
}

interface FallbackProps {
  recordName: 'tree' | 'assessment' | 'section';
  queries: QueryState[];
}

/** Replaces a screen whose record is loading, is unreadable or has been deleted. */
export function RecordFallbackScreen({
  title,
  ...fallbackProps
}: FallbackProps & { title: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <FallbackState {...fallbackProps} />
    </Screen>
  );
}

function FallbackState({ recordName, queries }: FallbackProps): ReactElement {
  const navigation = useNavigation();

  if (queries.some((query) => query.isError)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="critical"
        title={`Can’t open this ${recordName}`}
        message="It could not be read from this phone. Nothing has been changed."
      >
        <Button label="Try again" onPress={() => queries.forEach((query) => query.refetch())} />
      </EmptyState>
    );
  }
  if (queries.some((query) => query.isPending)) {
    return <LoadingState message={`Opening the ${recordName}…`} />;
  }
  return (
    <EmptyState
      icon="tree-outline"
      tone="unassessed"
      title={`This ${recordName} is no longer here`}
      message="It may have been deleted on another device."
    >
      <Button label="Go back" onPress={navigation.goBack} />
    </EmptyState>
  );
}
