import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { WallPreview } from '@/components/crossSection/decay/WallPreview';
import { WallReadingHeader, WallReadingRow } from '@/components/crossSection/decay/WallReadingRow';
import { DraftSectionLoader } from '@/components/crossSection/DraftSectionLoader';
import { SectionScreen } from '@/components/crossSection/SectionScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/theme';
import { getDrawnDecay, setDrawnDecay } from '@/domain/crossSection/decayEdits';
import {
  INITIAL_WALL_ENTRIES,
  MIN_WALL_READING_COUNT,
  suggestWallEntry,
  validateWallEntries,
} from '@/domain/crossSection/wallEntries';
import { buildDecayFromWalls } from '@/domain/crossSection/wallThickness';
import type { CrossSection } from '@/domain/records';
import { useDraftSections } from '@/hooks/useDraftSections';
import { useUnits } from '@/hooks/useUnits';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';

const TITLE = 'Wall thicknesses';

export function WallThicknessScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  return (
    <DraftSectionLoader title={TITLE} sectionId={route.params.sectionId}>
      {(section) => <WallThicknessForm section={section} />}
    </DraftSectionLoader>
  );
}

function WallThicknessForm({ section }: { section: CrossSection }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { saveSection } = useDraftSections();
  const [entries, setEntries] = useState(INITIAL_WALL_ENTRIES);
  const { allowNavigation } = useUnsavedEditGuard(
    entries.some(({ thicknessCm }) => thicknessCm !== null),
  );

  const { readings, errors } = validateWallEntries(entries, section, units);
  const isComplete = readings.length >= MIN_WALL_READING_COUNT && !errors.some(Boolean);
  const decay = isComplete ? buildDecayFromWalls(section, readings) : [];

  function saveDecay(): void {
    saveSection(
      setDrawnDecay(section, [...getDrawnDecay(section), ...decay], new Date().toISOString()),
    );
    allowNavigation();
    navigation.goBack();
  }

  return (
    <SectionScreen
      title={TITLE}
      section={section}
      footer={<Button label="Add decay area" isDisabled={!isComplete} onPress={saveDecay} />}
    >
      <WallPreview
        section={{ ...section, decayPolygons: [...section.decayPolygons, ...decay] }}
        readings={readings}
      />
      <Card>
        <AppText variant="caption" color={colors.textMuted}>
          Drill towards the centre from at least {MIN_WALL_READING_COUNT} bearings.{' '}
          {section.barkThicknessCm > 0 ? 'Leave out' : 'Include'} the bark, and type 0 for an
          opening.
        </AppText>
        <WallReadingHeader />
        {entries.map((entry, index) => (
          <WallReadingRow
            key={index}
            readingNumber={index + 1}
            entry={entry}
            error={errors[index]}
            onChange={(editedEntry) =>
              setEntries(entries.map((other) => (other === entry ? editedEntry : other)))
            }
            onRemove={() => setEntries(entries.filter((other) => other !== entry))}
          />
        ))}
        <Button
          label="Add reading"
          icon="plus"
          variant="outline"
          onPress={() => setEntries([...entries, suggestWallEntry(entries)])}
        />
      </Card>
    </SectionScreen>
  );
}
