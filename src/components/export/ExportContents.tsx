import type { ReactElement } from 'react';

import { OptionRow } from '@/components/forms/OptionRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useUnits } from '@/hooks/useUnits';

interface ExportContentsProps {
  includesImages: boolean;
  onToggleImages: () => void;
}

export function ExportContents({
  includesImages,
  onToggleImages,
}: ExportContentsProps): ReactElement {
  const { system } = useUnits();
  return (
    <ListCard>
      <ListRow
        icon="table-large"
        title="Three spreadsheets"
        subtitle={`Trees, assessments and cross-sections as CSV, in ${system} units`}
      />
      <ListRow
        icon="map-marker-multiple-outline"
        title="Map layer"
        subtitle="GeoJSON, for QGIS or any other GIS"
      />
      <OptionRow
        role="checkbox"
        label="Result images"
        description="A PNG of each result"
        leading={
          <IconTile
            icon="image-multiple-outline"
            tone={includesImages ? 'primary' : 'unassessed'}
          />
        }
        isSelected={includesImages}
        onPress={onToggleImages}
      />
    </ListCard>
  );
}
