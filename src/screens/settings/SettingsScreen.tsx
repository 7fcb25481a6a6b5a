import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSignOut } from '@/hooks/useAccountMutations';
import { useProfile } from '@/hooks/useProfile';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  const profileUpdate = useUpdateProfile();
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title="Settings" overline={profile.email} />}>
      <ListCard>
        <ListRow
          icon="ruler"
          title="Units"
          trailing={
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={profile.units}
              onChange={(units) => profileUpdate.mutate({ units })}
            />
          }
        />
        <ListRow icon="logout" title="Sign out" onPress={() => signOut.mutate()} />
      </ListCard>
    </Screen>
  );
}
