import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { type Coordinates, formatCoordinate } from '@/domain/inventory/coordinates';
import type { LocationProblem } from '@/services/location/locateDevice';
import { treeFieldsSchema } from '@/services/trees/treeFieldsSchema';

import { useDeviceLocation } from './useDeviceLocation';
import type { TreeFormMethods } from './useTreeForm';

interface TreePosition {
  /** Null while either coordinate is missing or invalid. */
  position: Coordinates | null;
  /** Null unless `position` is the device's fix. */
  accuracyM: number | null;
  problem: LocationProblem | null;
  isLocating: boolean;
  setPosition(position: Coordinates): void;
  moveToDevice(): Promise<void>;
}

const AXES = ['lat', 'lon'] as const;
const positionSchema = treeFieldsSchema.pick({ lat: true, lon: true });

/** The coordinates of the tree form. A form that opens without any takes the device's position. */
export function useTreePosition({ control, getValues, setValue }: TreeFormMethods): TreePosition {
  const [lat, lon] = useWatch({ control, name: AXES });
  const { fix, problem, isLocating, requestFix } = useDeviceLocation();
  const isAtFix = fix && lat === formatCoordinate(fix.lat) && lon === formatCoordinate(fix.lon);

  function writePosition(position: Coordinates, shouldDirty: boolean): void {
    for (const axis of AXES) {
      setValue(axis, formatCoordinate(position[axis]), { shouldDirty, shouldValidate: true });
    }
  }

  async function writeDevicePosition(shouldDirty: boolean): Promise<void> {
    const textBeforeFix = getValues(AXES).join();
    const outcome = await requestFix();
    // A slow fix must not replace a position that the user set in the meantime.
    if (outcome.fix && getValues(AXES).join() === textBeforeFix) {
      writePosition(outcome.fix, shouldDirty);
    }
  }

  const fillEmptyPosition = useEffectEvent(() => {
    if (lat === '') writeDevicePosition(false);
  });
  useEffect(() => fillEmptyPosition(), []);

  return {
    position: positionSchema.safeParse({ lat, lon }).data ?? null,
    accuracyM: isAtFix ? fix.accuracyM : null,
    problem,
    isLocating,
    setPosition: (position) => writePosition(position, true),
    moveToDevice: () => writeDevicePosition(true),
  };
}
