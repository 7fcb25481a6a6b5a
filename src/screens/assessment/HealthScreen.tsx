import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TextField } from '@/components/forms/TextField';
import { ConditionCard } from '@/components/health/ConditionCard';
import { InspectionCard } from '@/components/health/InspectionCard';
import { PhotosCard } from '@/components/health/PhotosCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DraftNotices } from '@/components/wizard/DraftNotices';
import { MAX_NOTE_LENGTH } from '@/domain/health';
import { useDraftSubtitle } from '@/hooks/useDraftSubtitle';
import { useHealth } from '@/hooks/useHealth';

export function HealthScreen(): ReactElement {
  const navigation = useNavigation();
  const subtitleProps = useDraftSubtitle();
  const { health, updateHealth } = useHealth();

  return (
    <Screen
      header={<ScreenHeader title="Health" {...subtitleProps} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <DraftNotices />
      <ConditionCard />
      <GroupHeading title="Photos" />
      <PhotosCard />
      <GroupHeading title="Notes and follow-up" />
      <Card>
        <TextField
          label="Notes"
          placeholder="What you saw, and where"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={health.notes}
          onChangeText={(notes) => updateHealth({ notes })}
        />
        <TextField
          label="Recommended work"
          placeholder="What should be done, and by when"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={health.recommendedWork}
          onChangeText={(recommendedWork) => updateHealth({ recommendedWork })}
        />
      </Card>
      <InspectionCard />
    </Screen>
  );
}
