import { useState } from 'react';

import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findSiteProblems } from '@/domain/assessment/findInputProblems';
import type { Assessment } from '@/domain/records';

import { useDraft } from './useDraft';
import { useUnits } from './useUnits';

/** These fields cannot be null, so an empty one is stored as 0, which is out of range. */
const EMPTY_VALUE = 0;

interface SiteField {
  value: number | null;
  error: string | undefined;
  onChange: (value: number | null) => void;
}

/** Binds a number field to the draft. Each change also applies `accompanyingChanges`. */
export function useSiteField(
  fieldName: 'windSpeed' | 'dragCoeff' | 'woodStrengthMPa',
  accompanyingChanges: Partial<Assessment> = {},
): SiteField {
  const { assessment, editInputs } = useDraft();
  const units = useUnits();
  // A typed 0 must stay in the field, since it may be the start of 0.25.
  const [isZeroTyped, setIsZeroTyped] = useState(false);
  const storedValue = assessment[fieldName];
  const problem = findSiteProblems(assessment).find(({ field }) => field === fieldName);
  return {
    value: storedValue === EMPTY_VALUE && !isZeroTyped ? null : storedValue,
    error: problem && describeInputProblem(problem, units),
    onChange(value) {
      setIsZeroTyped(value === 0);
      editInputs((draft) => ({
        ...draft,
        ...accompanyingChanges,
        [fieldName]: value ?? EMPTY_VALUE,
      }));
    },
  };
}
