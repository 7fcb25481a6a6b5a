import type { ReactElement } from 'react';

import { SectionIllustration } from '@/components/crossSection/SectionIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MeasuredOutline } from '@/domain/crossSection/createCrossSection';
import { createDbhOutline } from '@/domain/crossSection/outlineShape';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { useDraft } from '@/hooks/useDraft';

interface NoSectionsStateProps {
  onOpenForm: () => void;
  onAddSection: (outline: MeasuredOutline, heightM: number) => void;
}

export function NoSectionsState({ onOpenForm, onAddSection }: NoSectionsStateProps): ReactElement {
  const dbhOutline = createDbhOutline(useDraft().assessment);
  return (
    <EmptyState
      illustration={<SectionIllustration />}
      title="No cross-sections yet"
      message="Add the trunk’s outline where it looks weakest. Cut it from a scan, type its diameter or girth, or draw it."
    >
      <Button label="Add a cross-section" icon="plus" onPress={onOpenForm} />
      {dbhOutline && (
        <Button
          label="Use the DBH as a circle"
          variant="outline"
          onPress={() => onAddSection(dbhOutline, BREAST_HEIGHT_M)}
        />
      )}
    </EmptyState>
  );
}
