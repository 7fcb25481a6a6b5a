import type { ReactElement } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type TreeFormOptions, useTreeForm } from '@/hooks/useTreeForm';

import { PositionCard } from './PositionCard';
import { SiteField } from './SiteField';
import { SpeciesField } from './SpeciesField';

/** Keeps the first suggestions under the Species and Site fields above the keyboard. */
const SUGGESTIONS_CLEARANCE = 150;

export function TreeForm(options: TreeFormOptions): ReactElement {
  const { form, isSaving, submitForm } = useTreeForm(options);
  const { control } = form;
  return (
    <Screen
      header={
        <ScreenHeader
          title={options.tree ? 'Edit tree' : 'Add tree'}
          subtitle={options.tree?.tag}
        />
      }
      footer={<Button label="Save" icon="check" isLoading={isSaving} onPress={submitForm} />}
      keyboardClearance={SUGGESTIONS_CLEARANCE}
    >
      <Card>
        <FormTextField
          control={control}
          name="tag"
          label="Tag"
          icon="tag-outline"
          placeholder="The number on the tree"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('speciesName')}
        />
        <SpeciesField control={control} />
      </Card>
      <PositionCard form={form} />
      <Card>
        <SiteField control={control} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Access, targets, protection order"
          multiline
        />
      </Card>
    </Screen>
  );
}
