import { type ReactElement, useState } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { describeSource, formatMeasurement } from '@/domain/measurements/describeMeasurement';
import { MAX_DISTANCE_COUNT } from '@/domain/measurements/recordMeasurement';
import type { Measurement } from '@/domain/records';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useUnits } from '@/hooks/useUnits';

import { DistanceForm } from './DistanceForm';
import { SOURCE_ICONS } from './SourceTag';

interface DistanceListProps {
  distances: Measurement[];
  onAdd: () => void;
}

export function DistanceList({ distances, onAdd }: DistanceListProps): ReactElement {
  const units = useUnits();
  const { removeMeasurement, selectMeasurement } = useMeasurementActions();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = distances.find(({ id }) => id === editedId);

  function saveDistance(distance: Measurement): void {
    selectMeasurement(distance);
    setEditedId(null);
  }

  return (
    <>
      <GroupHeading title="Distances" />
      <ListCard>
        {distances.map((distance) => (
          <ListRow
            key={distance.id}
            icon={SOURCE_ICONS[distance.source]}
            title={[formatMeasurement(distance, units), distance.note].filter(Boolean).join(' · ')}
            subtitle={describeSource(distance, units)}
            onPress={() => setEditedId(distance.id)}
          />
        ))}
        {distances.length < MAX_DISTANCE_COUNT && (
          <ListRow
            icon="plus"
            title="Add a distance"
            subtitle="To a path, road or building"
            onPress={onAdd}
          />
        )}
      </ListCard>
      {edited && (
        <Sheet title="Distance" isOpen onClose={() => setEditedId(null)}>
          <DistanceForm
            distance={edited}
            onSave={saveDistance}
            onRemove={() => removeMeasurement(edited)}
          />
        </Sheet>
      )}
    </>
  );
}
