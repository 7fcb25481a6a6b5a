import { useState } from 'react';

import {
  createPhoneEquipment,
  type Equipment,
  pairWithPhoneAngle,
  TYPED_EQUIPMENT,
} from '@/domain/instruments/routines/equipment';
import { findRoutines } from '@/domain/instruments/routines/routines';
import type { RoutineSession } from '@/domain/instruments/routines/stages';
import type { RememberedInstrument } from '@/services/instruments/rangeFinderSource';

import { usePhoneCapabilities } from './usePhoneCapabilities';

interface EquipmentChoice {
  equipment: Equipment;
  options: Equipment[];
  selectKind(kind: Equipment['kind']): void;
  /** For a laser that turns out to send no angle. Null if the phone has none to give. */
  borrowPhoneAngle: (() => void) | null;
}

function createInstrumentEquipment({ driver, capabilities }: RememberedInstrument): Equipment {
  const { modelName, accuracy } = driver;
  return { kind: 'instrument', name: modelName, capabilities, accuracy, usesPhoneAngle: false };
}

/** Chooses among the equipment that can start a session: instrument, phone, then typing. */
export function useEquipment(
  instrument: RememberedInstrument | null,
  { measurands: [measurand], equipmentKind }: RoutineSession,
): EquipmentChoice {
  const phoneCapabilities = usePhoneCapabilities() ?? [];
  const [selectedKind, setSelectedKind] = useState(equipmentKind);
  const [isAngleBorrowed, setIsAngleBorrowed] = useState(false);
  const hasPhoneAngle = phoneCapabilities.includes('inclination');

  const candidates = [createPhoneEquipment(phoneCapabilities), TYPED_EQUIPMENT];
  if (instrument) {
    const equipment = createInstrumentEquipment(instrument);
    const isLaser = equipment.capabilities.includes('distance');
    const needsAngle = isAngleBorrowed || !equipment.capabilities.includes('inclination');
    candidates.unshift(
      isLaser && needsAngle && hasPhoneAngle ? pairWithPhoneAngle(equipment) : equipment,
    );
  }
  const options = candidates.filter(
    ({ capabilities }) => findRoutines(measurand, capabilities).length > 0,
  );

  return {
    equipment: options.find(({ kind }) => kind === selectedKind) ?? options[0],
    options,
    selectKind: setSelectedKind,
    borrowPhoneAngle: hasPhoneAngle && !isAngleBorrowed ? () => setIsAngleBorrowed(true) : null,
  };
}
