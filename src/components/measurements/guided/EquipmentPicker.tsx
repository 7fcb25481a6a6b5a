import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/forms/OptionRow';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Equipment } from '@/domain/instruments/routines/equipment';

const TITLE = 'Measure with';
const APPEARANCES = {
  instrument: { icon: 'bluetooth', description: 'Readings arrive by Bluetooth' },
  phone: { icon: 'cellphone', description: 'As a clinometer or barometer' },
  typed: { icon: 'keyboard-outline', description: 'From an instrument without Bluetooth' },
} as const;

interface EquipmentPickerProps {
  equipment: Equipment;
  options: Equipment[];
  onSelect: (kind: Equipment['kind']) => void;
}

export function EquipmentPicker({
  equipment,
  options,
  onSelect,
}: EquipmentPickerProps): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function selectKind(kind: Equipment['kind']): void {
    onSelect(kind);
    setIsOpen(false);
  }

  function openInstruments(): void {
    selectKind('instrument');
    navigation.navigate('Instruments');
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={APPEARANCES[equipment.kind].icon}
          tone="unassessed"
          title={TITLE}
          value={equipment.name}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet title={TITLE} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={TITLE}>
          {options.map(({ kind, name }) => (
            <OptionRow
              key={kind}
              label={name}
              description={APPEARANCES[kind].description}
              leading={<IconTile icon={APPEARANCES[kind].icon} />}
              isSelected={kind === equipment.kind}
              onPress={() => selectKind(kind)}
            />
          ))}
        </View>
        <Button
          label="Connect an instrument"
          icon="bluetooth"
          variant="outline"
          onPress={openInstruments}
        />
      </Sheet>
    </>
  );
}
