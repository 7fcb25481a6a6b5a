import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { LocationBanner } from '@/components/map/LocationBanner';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TreeSort } from '@/domain/inventory/treeSort';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

type SortKey = TreeSort['key'];

const SORT_OPTIONS: Option<SortKey>[] = [
  { value: 'safetyFactor', label: 'Safety factor' },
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

  async function sortByDistance(): Promise<void> {
    const { fix } = await requestFix();
    if (fix) setSort({ key: 'distance', origin: fix });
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
          onChange={(key) => (key === 'distance' ? sortByDistance() : setSort({ key }))}
        />
      </FieldFrame>
      {problem && <LocationBanner problem={problem} detail="Sorting by distance needs it." />}
    </>
  );
}
