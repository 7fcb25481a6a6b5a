import type { PropsWithChildren, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { FormProblem } from '@/services/accounts/accountMessages';

import { AccountIntroduction } from './AccountIntroduction';

interface AccountFormScreenProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  introduction: string;
  submitLabel: string;
  form: { submitForm: () => void; isSubmitting: boolean; formProblem: FormProblem | null };
}

/** The frame of an account form. Its children are the fields. */
export function AccountFormScreen({
  title,
  icon,
  introduction,
  submitLabel,
  form: { submitForm, isSubmitting, formProblem },
  children,
}: AccountFormScreenProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <AccountIntroduction icon={icon} text={introduction} />
      {formProblem && <Banner tone="critical" {...formProblem} />}
      <Card>{children}</Card>
    </Screen>
  );
}
