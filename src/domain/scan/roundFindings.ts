import type { ScanFindings } from '@/domain/pointCloud/measureScan';

function roundToTenth(value: number): number {
  return Number(value.toFixed(1));
}

/** Rounds to the precision that Measurements stores, so that a preview in feet shows the same. */
export function roundFindings({ crown, dbhCm, sections }: ScanFindings): ScanFindings {
  return {
    sections,
    dbhCm: dbhCm && roundToTenth(dbhCm),
    crown: crown && {
      heightM: roundToTenth(crown.heightM),
      crownBaseM: roundToTenth(crown.crownBaseM),
      crownWidthXM: crown.crownWidthXM && roundToTenth(crown.crownWidthXM),
      crownWidthYM: crown.crownWidthYM && roundToTenth(crown.crownWidthYM),
    },
  };
}
