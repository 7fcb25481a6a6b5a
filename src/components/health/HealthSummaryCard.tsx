import type { ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { NoteRow } from '@/components/ui/NoteRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatDate } from '@/domain/dates';
import {
  describeDefects,
  PRIORITY_LABELS,
  summariseHealth,
  VITALITY_LABELS,
} from '@/domain/health';
import type { Health } from '@/domain/records';

import { PhotoGallery } from './PhotoGallery';

interface HealthSummaryCardProps {
  health: Health;
  /** Set while the assessment is not final. */
  onEdit?: () => void;
}

export function HealthSummaryCard({ health, onEdit }: HealthSummaryCardProps): ReactElement | null {
  if (summariseHealth(health) === null) {
    return onEdit ? <HealthLinkCard health={health} onPress={onEdit} /> : null;
  }

  const { vitality, defects, priority, notes, recommendedWork, nextInspectionOn, photos } = health;
  const note = health.carriedOverFrom
    ? `Carried over from ${formatDate(health.carriedOverFrom)}`
    : undefined;
  const editAction = onEdit && {
    label: 'Edit',
    accessibilityLabel: 'Edit health',
    onPress: onEdit,
  };
  return (
    <>
      <GroupHeading title="Health" action={editAction} />
      <ListCard>
        <ValueRow label="Priority" value={PRIORITY_LABELS[priority]} note={note} />
        {vitality && <ValueRow label="Vitality" value={VITALITY_LABELS[vitality]} note={note} />}
        {defects.length > 0 && (
          <ValueRow label="Defects" value={describeDefects(defects)} note={note} />
        )}
        {nextInspectionOn !== null && (
          <ValueRow label="Next inspection" value={formatDate(nextInspectionOn)} />
        )}
        {recommendedWork !== '' && <NoteRow label="Recommended work" text={recommendedWork} />}
        {notes !== '' && <NoteRow label="Notes" text={notes} />}
        {photos.length > 0 && <PhotoGallery photos={photos} />}
      </ListCard>
    </>
  );
}

/** One row that summarises `health` and opens its screen. */
export function HealthLinkCard({
  health,
  onPress,
}: {
  health: Health;
  onPress: () => void;
}): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="leaf"
        title="Health"
        subtitle={summariseHealth(health) ?? 'Vitality, defects, photos and recommended work'}
        onPress={onPress}
      />
    </ListCard>
  );
}
