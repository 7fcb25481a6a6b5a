import { createMatureTrunk } from '@dev/generators/generateTree';

export const SCANNED_TRUNK = createMatureTrunk(71, { groundSlopeDeg: 8 });
