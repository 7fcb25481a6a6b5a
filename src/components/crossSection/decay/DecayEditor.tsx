import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { colors } from '@/constants/theme';
import { canAddDrawnDecay, getDrawnDecay } from '@/domain/crossSection/decayEdits';
import type { CrossSection } from '@/domain/records';
import { useSectionHistory } from '@/hooks/useSectionHistory';

import { DecayAreaEditor } from './DecayAreaEditor';

export function DecayEditor({ section }: { section: CrossSection }): ReactElement {
  const history = useSectionHistory(section);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const areas = getDrawnDecay(section);
  const areaIndex = Math.min(selectedIndex, areas.length);

  return (
    <>
      <ChipRow>
        {areas.map((_, index) => (
          <Chip
            key={index}
            label={`Area ${index + 1}`}
            isSelected={index === areaIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
        {canAddDrawnDecay(section) && (
          <Chip
            icon="plus"
            label="New area"
            isSelected={areaIndex === areas.length}
            onPress={() => setSelectedIndex(areas.length)}
          />
        )}
      </ChipRow>
      <DecayAreaEditor key={areaIndex} section={section} areaIndex={areaIndex} history={history} />
      <AppText variant="caption" color={colors.textMuted} align="center">
        For an open cavity, draw out through the bark and then trim it to the outline.
      </AppText>
    </>
  );
}
