import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { describeDecayEffect } from '@/domain/crossSection/describeTomogram';
import { countGapsAsDecay, countGapsAsSound } from '@/domain/crossSection/gapChoice';
import type { CrossSection } from '@/domain/records';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import { useDraft } from '@/hooks/useDraft';

import { OPTION_DRAWING_SIZE } from './ReferenceOption';

interface GapOptionsProps {
  section: CrossSection;
  file: TomographyFile;
  onSave: (section: CrossSection) => void;
}

/** What a gap in the readings can be, with the decay area and safety factor that each would give. */
export function GapOptions({ section, file, onSave }: GapOptionsProps): ReactElement {
  const { assessment } = useDraft();
  const options = [
    { title: 'It is a cavity', editedSection: countGapsAsDecay(section, file) },
    { title: 'It is sound wood', editedSection: countGapsAsSound(section) },
  ];
  return (
    <>
      <AppText color={colors.textMuted}>
        An export can leave out a cavity. If you are unsure, a cavity is the safer choice.
      </AppText>
      <View>
        {options.map(({ title, editedSection }) => (
          <ListRow
            key={title}
            leading={<SectionDrawing section={editedSection} size={OPTION_DRAWING_SIZE} />}
            title={title}
            subtitle={describeDecayEffect(editedSection, assessment)}
            onPress={() => onSave(editedSection)}
          />
        ))}
      </View>
    </>
  );
}
