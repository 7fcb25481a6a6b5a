import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <Banner
        tone="primary"
        icon="shield-check-outline"
        message="No other account sees your records"
        detail="They are kept on this phone and on the Windfirm server. There are no adverts and no tracking."
      />
      <GroupHeading title="What is collected, and why" />
      <ListCard>
        <ListRow
          icon="account-outline"
          title="E-mail and name"
          subtitle="To sign you in, reset your password and name you as the assessor."
        />
        <ListRow
          icon="map-marker-outline"
          title="Tree positions"
          subtitle="To put your trees on the map. Your own location is read only while the app is open, and is stored only as a tree’s position."
        />
        <ListRow
          icon="cube-scan"
          title="Measurements, scans and photos"
          subtitle="To compute results, keep each tree’s history and bring it to your other devices."
        />
        <ListRow
          icon="bug-outline"
          title="Crash reports"
          subtitle="Sent to Firebase Crashlytics to fix faults: where the app failed, the phone model and a random installation ID. Never your account or trees."
        />
        <ListRow
          icon="map-outline"
          title="Maps"
          subtitle="Apple or Google supplies the base map, and so learns which area you view."
        />
      </ListCard>
      <GroupHeading title="Your choices" />
      <ListCard>
        <ListRow
          icon="file-export-outline"
          title="Take a copy"
          subtitle="The Export tab saves your trees and results as files."
        />
        <ListRow
          icon="cellphone-remove"
          title="Clear this phone"
          subtitle="Sign out, then tap “Data on this phone” to remove the copy that stays here."
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete everything"
          subtitle="“Delete my account and data” in Settings removes it all from the server and this phone."
        />
      </ListCard>
    </Screen>
  );
}
