import type { Doubt, FinishedStage } from '@/domain/instruments/routines/stageResult';
import { formatMeasurand } from '@/domain/measurements/describeMeasurement';
import { MEASURANDS } from '@/domain/measurements/fields';
import type { UnitFormatter } from '@/domain/units';

export function describeDoubt(
  doubt: Doubt,
  { measurand, estimate }: FinishedStage,
  units: UnitFormatter,
): { message: string; detail: string } {
  const value = formatMeasurand(measurand, estimate.value, units);
  switch (doubt) {
    case 'belowBase':
      return {
        message: `The ${measurand === 'heightM' ? 'top' : 'crown base'} is below the ground`,
        detail: 'Were the readings taken the other way round?',
      };
    case 'outOfRange':
      return {
        message: `${MEASURANDS[measurand].label} can’t be ${value}`,
        detail: 'Check each reading and redo the wrong one.',
      };
    case 'baseAboveEye':
      return {
        message: 'Is the trunk base above your eyes?',
        detail:
          'If you aimed down at it, its angle needs a minus. Without one the tree reads short.',
      };
    case 'aboveTop':
      return {
        message: `A crown base of ${value} is above the top`,
        detail: 'Either this or the total height is wrong.',
      };
    case 'smallCrown':
      return {
        message:
          measurand === 'crownBaseM'
            ? `A crown base of ${value} leaves very little crown`
            : `A crown ${value} wide is very narrow for this tree`,
        detail: 'Did two shots hit the same spot? A small crown makes the tree look safer.',
      };
    case 'scatteredReadings':
      return {
        message: `The readings behind ${value} are far apart`,
        detail: 'One may have hit something else. Redo that target to be sure.',
      };
    case 'distantTop':
      return {
        message: 'The highest shot is far from the trunk',
        detail: 'Did it hit a branch in front, or another tree behind?',
      };
    case 'unconfirmedUnit':
      return {
        message: 'Do the distances match the display?',
        detail:
          'The instrument may be sending feet. If they differ, set it to metres and redo the shots.',
      };
  }
}
