import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { canAddDrawnDecay } from '@/domain/crossSection/decayEdits';
import { describeReference, describeTomogramFile } from '@/domain/crossSection/describeTomogram';
import { isDecayChoicePending } from '@/domain/crossSection/sectionAttention';
import { detachTomogram, removeTomogram } from '@/domain/crossSection/tomogramEdits';
import type { CrossSection, Tomogram } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

interface DecaySourcesProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
  onImport: () => void;
  onChooseReference: () => void;
}

function TomogramSettings({
  section,
  tomogram,
  onChange,
  onImport,
  onChooseReference,
}: DecaySourcesProps & { tomogram: Tomogram }): ReactElement {
  const units = useUnits();
  const navigation = useNavigation();
  const [isRemoveSheetOpen, setRemoveSheetOpen] = useState(false);
  const removeActions: SheetAction[] = [
    {
      title: 'Remove the file and its decay',
      subtitle: 'Areas that you drew stay.',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onChange(removeTomogram(section)),
    },
  ];
  // Detaching during a pending choice would settle it on the smaller area.
  if (tomogram.decayPolygonCount > 0 && !isDecayChoicePending(section)) {
    removeActions.push({
      title: 'Keep its decay as a drawn area',
      subtitle: 'You can then edit it point by point.',
      icon: 'vector-polygon',
      onPress: () => onChange(detachTomogram(section)),
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="file-delimited-outline"
          title={tomogram.fileName}
          subtitle={describeTomogramFile(tomogram)}
          trailing={
            <TextButton
              label="Align"
              onPress={() => navigation.navigate('TomogramAlignment', { sectionId: section.id })}
            />
          }
        />
        <ListRow
          icon="speedometer"
          title="Sound-wood velocity"
          subtitle={describeReference(tomogram, units)}
          onPress={onChooseReference}
        />
        <ListRow icon="file-replace-outline" title="Replace file" onPress={onImport} />
        <ListRow
          icon="trash-can-outline"
          title="Remove file"
          isDestructive
          onPress={() => setRemoveSheetOpen(true)}
        />
      </ListCard>
      <ActionSheet
        title="Remove the tomography file?"
        isOpen={isRemoveSheetOpen}
        onClose={() => setRemoveSheetOpen(false)}
        actions={removeActions}
      />
    </>
  );
}

/** The instruments that a section's decay can come from. */
export function DecaySources(props: DecaySourcesProps): ReactElement {
  const navigation = useNavigation();
  const { section, onImport } = props;
  return (
    <>
      {section.tomogram && <TomogramSettings {...props} tomogram={section.tomogram} />}
      <ListCard>
        {!section.tomogram && (
          <ListRow
            icon="file-import-outline"
            title="Import tomography file"
            subtitle="A CSV of x_m, y_m, velocity_ms"
            onPress={onImport}
          />
        )}
        {canAddDrawnDecay(section) && (
          <ListRow
            icon="screwdriver"
            title="Type wall thicknesses"
            subtitle="By bearing, from a resistance drill"
            onPress={() => navigation.navigate('WallThickness', { sectionId: section.id })}
          />
        )}
      </ListCard>
    </>
  );
}
