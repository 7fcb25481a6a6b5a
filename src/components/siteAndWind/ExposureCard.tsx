import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/forms/OptionRow';
import { ListCard } from '@/components/ui/ListCard';
import { EXPOSURE_LABELS } from '@/domain/assessment/describeInputs';
import { formatPercent } from '@/domain/numbers';
import type { Exposure } from '@/domain/records';
import { EXPOSURE_FACTORS } from '@/domain/statics/windLoad';

import { ExposureIllustration } from './ExposureIllustration';

const OPTIONS: { exposure: Exposure; examples: string }[] = [
  { exposure: 'open', examples: 'Fields and parkland' },
  { exposure: 'suburban', examples: 'Houses and gardens' },
  { exposure: 'urban', examples: 'Close, tall buildings' },
];

interface ExposureCardProps {
  value: Exposure;
  onChange: (exposure: Exposure) => void;
}

export function ExposureCard({ value, onChange }: ExposureCardProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Exposure">
      <ListCard>
        {OPTIONS.map(({ exposure, examples }) => (
          <OptionRow
            key={exposure}
            label={EXPOSURE_LABELS[exposure]}
            description={`${examples}\n${formatPercent(EXPOSURE_FACTORS[exposure])} of the wind speed`}
            leading={<ExposureIllustration exposure={exposure} />}
            isSelected={exposure === value}
            onPress={() => onChange(exposure)}
          />
        ))}
      </ListCard>
    </View>
  );
}
