import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

import { type GuideId, GUIDES } from './guides';

interface GuideListProps {
  guideIds: GuideId[];
  onOpen: (guideId: GuideId) => void;
}

export function GuideList({ guideIds, onOpen }: GuideListProps): ReactElement {
  return (
    <ListCard>
      {guideIds.map((guideId) => {
        const { icon, title, subtitle } = GUIDES[guideId];
        return (
          <ListRow
            key={guideId}
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => onOpen(guideId)}
          />
        );
      })}
    </ListCard>
  );
}
