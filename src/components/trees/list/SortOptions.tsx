import { type ReactElement, useRef } from 'react';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { LocationBanner } from '@/components/map/LocationBanner';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TreeSort } from '@/domain/inventory/treeSort';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

type SortKey = TreeSort['key'];

const SORT_OPTIONS: Option<SortKey>[] = [
  { value: 'safetyFactor', label: 'Safety' },
  { value: 'date', label: 'Date' },
  { value: 'tag', label: 'Tag' },
  { value: 'distance', label: 'Distance' },
];

const SORT_HINTS: Record<SortKey, string> = {
  safetyFactor: 'Lowest safety factor first.',
  date: 'Most recently assessed first.',
  tag: 'In tag order: T-2 before T-10.',
  distance: 'Nearest first. Tap Distance again after you move.',
};

export function SortOptions(): ReactElement {
  const { sort, setSort } = useTreeListOptions();
  const { isLocating, problem, requestFix } = useDeviceLocation();
  const chosenKeyRef = useRef(sort.key);

  async function chooseSort(key: SortKey): Promise<void> {
    chosenKeyRef.current = key;
    if (key !== 'distance') return setSort({ key });
    const { fix } = await requestFix();
    // The user may have chosen another order while waiting for the fix.
    if (fix && chosenKeyRef.current === key) setSort({ key, origin: fix });
  }

  return (
    <>
      <FieldFrame
        label="Sort by"
        hint={isLocating ? 'Finding your location…' : SORT_HINTS[sort.key]}
      >
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={sort.key}
          onChange={chooseSort}
        />
      </FieldFrame>
      {problem && <LocationBanner problem={problem} detail="Sorting by distance needs it." />}
    </>
  );
}
