import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { replaceOutline } from '@/domain/crossSection/outlineEdits';
import {
  computeMeanDiameterCm,
  createDbhOutline,
  doesCircleDifferFromDbh,
} from '@/domain/crossSection/outlineShape';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useUnits } from '@/hooks/useUnits';

interface DbhNoticeProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
}

/** Offers to resize a circle at breast height that differs from the DBH. */
export function DbhNotice({ section, onChange }: DbhNoticeProps): ReactElement | null {
  const units = useUnits();
  const { assessment } = useDraft();
  const dbhOutline = createDbhOutline(assessment);
  if (!dbhOutline || !doesCircleDifferFromDbh(section, assessment.dbhCm)) return null;

  const formatDiameter = (outline: Polygon): string =>
    units.formatQuantity('diameter', computeMeanDiameterCm(outline), 1);
  return (
    <Banner
      message="This circle differs from the DBH"
      detail={`Circle ${formatDiameter(section.outline)} · DBH ${formatDiameter(dbhOutline.outline)}`}
      action={{ label: 'Use DBH', onPress: () => onChange(replaceOutline(section, dbhOutline)) }}
    />
  );
}
