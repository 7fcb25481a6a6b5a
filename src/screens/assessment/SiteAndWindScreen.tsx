import type { ReactElement } from 'react';

import { NumberField } from '@/components/forms/NumberField';
import { ExposureCard } from '@/components/siteAndWind/ExposureCard';
import { WindSpeedCard } from '@/components/siteAndWind/WindSpeedCard';
import { WoodStrengthCard } from '@/components/siteAndWind/WoodStrengthCard';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { DEFAULT_DRAG_COEFF } from '@/domain/statics/windLoad';
import { useDraft } from '@/hooks/useDraft';
import { useSiteField } from '@/hooks/useSiteField';
import { useTree } from '@/hooks/useTree';

export function SiteAndWindScreen(): ReactElement {
  const { assessment, editInputs } = useDraft();
  const { data: tree } = useTree(assessment.treeId);
  const dragField = useSiteField('dragCoeff');
  return (
    <WizardStepScreen step="SiteAndWind">
      <WindSpeedCard />
      <GroupHeading title="Exposure" />
      <ExposureCard
        value={assessment.exposure}
        onChange={(exposure) => editInputs((draft) => ({ ...draft, exposure }))}
      />
      <GroupHeading title="Wood and crown" />
      {tree && <WoodStrengthCard tree={tree} />}
      <Card>
        <NumberField
          label="Drag coefficient"
          hint={`The default of ${DEFAULT_DRAG_COEFF} suits a crown in leaf that bends with the wind. Raise it for a dense or stiff crown.`}
          maxDecimalCount={3}
          {...dragField}
        />
      </Card>
    </WizardStepScreen>
  );
}
