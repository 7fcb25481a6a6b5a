import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppFonts } from '@/hooks/useAppFonts';

/** Replaces the app after a render error, which can happen before the first screen is shown. */
export function CrashScreen(): ReactElement | null {
  const hasFonts = useAppFonts();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (!hasFonts) return null;
  return (
    <Screen
      header={<TabHeader title="Windfirm" overline="Sorry about that" />}
      footer={<Button label="Restart" icon="restart" onPress={() => reloadAppAsync()} />}
    >
      <EmptyState
        icon="alert-outline"
        tone="monitor"
        title="Something went wrong"
        message="Your trees and drafts are saved on this phone. Restart Windfirm to carry on."
      />
    </Screen>
  );
}
