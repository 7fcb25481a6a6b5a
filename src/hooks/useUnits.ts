import { UNIT_FORMATTERS, type UnitFormatter } from '@/domain/units';

import { useProfile } from './useProfile';

export function useUnits(): UnitFormatter {
  return UNIT_FORMATTERS[useProfile().units];
}
