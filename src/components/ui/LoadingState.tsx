import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

interface LoadingStateProps {
  message: string;
  isOnDark?: boolean;
}

export function LoadingState({ message, isOnDark = false }: LoadingStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={isOnDark ? colors.accent : colors.primary}
      />
      <AppText color={isOnDark ? colors.textMutedOnPrimary : colors.textMuted} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: 24 },
});
