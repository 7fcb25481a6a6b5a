import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';

import { DefaultWindSpeedForm, NameForm } from '@/components/settings/ProfileForms';
import { ProfileHeader } from '@/components/settings/ProfileHeader';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { UnitsRow } from '@/components/settings/UnitsRow';
import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { formatWindSpeed } from '@/domain/assessment/describeInputs';
import { useInstrumentName } from '@/hooks/useInstrumentName';
import { useProfile } from '@/hooks/useProfile';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUnits } from '@/hooks/useUnits';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const units = useUnits();
  const instrumentName = useInstrumentName();
  const syncStatus = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'name' | 'windSpeed' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen header={<ProfileHeader profile={profile} />}>
      <GroupHeading title="Assessments" variant="muted" />
      <ListCard>
        <UnitsRow />
        <ListRow
          icon="weather-windy"
          title="Default wind speed"
          value={formatWindSpeed(profile.defaultWindSpeed, units)}
          onPress={() => setOpenSheet('windSpeed')}
        />
        <ListRow
          icon="bluetooth"
          title="Instruments"
          value={instrumentName ?? 'None'}
          onPress={() => navigation.navigate('Instruments')}
        />
        <ListRow
          icon="book-open-outline"
          title="Field guides and method"
          onPress={() => navigation.navigate('FieldGuides')}
        />
      </ListCard>

      <GroupHeading title="Your data" variant="muted" />
      <ListCard>
        <ListRow
          icon="cloud-sync-outline"
          tone={syncStatus.kind === 'synced' ? 'primary' : 'monitor'}
          title="Sync"
          subtitle={syncStatus.description}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>

      <GroupHeading title="Account" variant="muted" />
      <ListCard>
        <ListRow
          icon="account-outline"
          title="Name"
          subtitle={profile.displayName || 'Not set'}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          title="Delete my account and data"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <AppText variant="small" color={colors.textMuted} align="center">
        Windfirm {Constants.expoConfig?.version}
      </AppText>

      <Sheet title="Your name" isOpen={openSheet === 'name'} onClose={closeSheet}>
        <NameForm onSaved={closeSheet} />
      </Sheet>
      <Sheet title="Default wind speed" isOpen={openSheet === 'windSpeed'} onClose={closeSheet}>
        <DefaultWindSpeedForm onSaved={closeSheet} />
      </Sheet>
    </Screen>
  );
}
