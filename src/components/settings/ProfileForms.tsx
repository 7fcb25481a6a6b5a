import { useState, type ReactElement } from 'react';

import { FieldError } from '@/components/forms/FieldError';
import { QuantityField } from '@/components/forms/QuantityField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { formatLimits } from '@/domain/assessment/describeInputProblem';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { useProfile } from '@/hooks/useProfile';
import { useUnits } from '@/hooks/useUnits';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { zUser } from '@/services/api/generated/zod.gen';
import type { ProfileChanges } from '@/services/storage/localStore';

interface ProfileFormProps {
  onSaved: () => void;
}

export function NameForm({ onSaved }: ProfileFormProps): ReactElement {
  const [name, setName] = useState(useProfile().displayName);
  return (
    <>
      <TextField
        label="Name"
        hint="Shown as the assessor on the assessments that you finalise from now on."
        autoComplete="name"
        autoCapitalize="words"
        maxLength={zUser.shape.displayName.maxLength ?? undefined}
        value={name}
        onChangeText={setName}
      />
      <SaveButton changes={{ displayName: name.trim() }} onSaved={onSaved} />
    </>
  );
}

export function DefaultWindSpeedForm({ onSaved }: ProfileFormProps): ReactElement {
  const units = useUnits();
  const [windSpeed, setWindSpeed] = useState<number | null>(useProfile().defaultWindSpeed);
  const isValid = windSpeed !== null && isWithinLimits(windSpeed, INPUT_LIMITS.windSpeed);
  return (
    <>
      <QuantityField
        label="Wind speed"
        quantity="windSpeed"
        hint="The peak gust in open country. A tree’s first assessment starts with it."
        error={
          isValid
            ? undefined
            : `Enter a speed ${formatLimits(INPUT_LIMITS.windSpeed, 'windSpeed', units)}`
        }
        value={windSpeed}
        onChange={setWindSpeed}
      />
      <SaveButton changes={isValid ? { defaultWindSpeed: windSpeed } : null} onSaved={onSaved} />
    </>
  );
}

interface SaveButtonProps extends ProfileFormProps {
  /** Null while the form is invalid. */
  changes: ProfileChanges | null;
}

function SaveButton({ changes, onSaved }: SaveButtonProps): ReactElement {
  const update = useUpdateProfile();
  return (
    <>
      {update.isError && <FieldError message="This could not be saved. Try again." />}
      <Button
        label="Save"
        isDisabled={changes === null}
        isLoading={update.isPending}
        onPress={() => changes && update.mutate(changes, { onSuccess: onSaved })}
      />
    </>
  );
}
