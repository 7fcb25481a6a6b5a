import { cross, range } from 'd3-array';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { SIMULATED_FIX } from '@dev/standIns/location/simulatedLocation';

import { type MapCamera, projectToScreen } from './mapCamera';

const STANDARD_PALETTE = {
  ground: '#EDF0E8',
  park: '#CFE7CB',
  canopy: '#C3E0BF',
  footpath: '#F6F2E4',
  road: '#FFFFFF',
  water: '#B4D6EF',
};
const SATELLITE_PALETTE: typeof STANDARD_PALETTE = {
  ground: '#565A4C',
  park: '#4F6B3C',
  canopy: '#2C4828',
  footpath: '#8C8468',
  road: '#7C7E7A',
  water: '#27424F',
};

/** The side of the repeating town drawing, in its own path units. */
const TOWN_SIZE = 1000;
/** The same side in world coordinates: about 1.5 km at Leicester's latitude. */
const TOWN_WORLD_SIZE = 2 ** -14;
const MIN_TOWN_SIZE_PX = 320;

// A path that leaves one edge of the drawing enters the opposite edge at the same offset.
const PARKS =
  'M362 352L628 306L672 640L388 700Z M760 70L905 52L920 190L778 214Z M60 430L200 410L215 560L78 590Z M420 850L560 838L570 950L432 962Z';
const FOOTPATHS =
  'M508 330C490 420 500 480 520 540S532 630 522 668 M372 462C430 440 470 480 510 512S600 552 658 544 M70 505C120 480 160 520 208 490';
const TREE_ROWS =
  'M385 370L610 330L650 620L405 675Z M400 430C450 400 470 450 492 462S540 480 600 440 M410 520C450 490 470 510 490 530S500 600 450 630 M530 380C520 440 515 490 550 505S610 520 620 580L545 600';
const RIVER = 'M0 760C160 760 240 775 380 735S580 730 700 675S860 760 1000 760';
const MAIN_ROADS =
  'M0 300C130 300 220 362 340 342L700 280C820 260 880 300 1000 300 M340 0V160L382 790L340 900V1000 M620 0V130L700 660L620 880V1000';
const SIDE_STREETS =
  'M480 0L498 315 M0 130H1000 M160 0L175 328 M740 0L770 272 M850 280L880 620L690 600 M0 640L368 600 M880 620L1000 640 M668 450L1000 430 M0 430L40 425L60 632 M245 345L268 610 M0 880L340 900 M620 880H1000 M382 812L650 798 M820 880L740 1000 M150 888L160 1000 M480 1000V980H620';

function Town({ palette }: { palette: typeof STANDARD_PALETTE }): ReactElement {
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={PARKS} fill={palette.park} />
      <Path d={TREE_ROWS} stroke={palette.canopy} strokeWidth={13} strokeDasharray="0.1 9 0.1 21" />
      <Path d={FOOTPATHS} stroke={palette.footpath} strokeWidth={4} />
      <Path d={RIVER} stroke={palette.water} strokeWidth={26} />
      <Path d={SIDE_STREETS} stroke={palette.road} strokeWidth={7} />
      <Path d={MAIN_ROADS} stroke={palette.road} strokeWidth={13} />
    </G>
  );
}

/** Returns the offsets of the drawings that cover `lengthPx`, one of them centred on `centrePx`. */
function listTownOffsets(centrePx: number, townSizePx: number, lengthPx: number): number[] {
  const firstOffsetPx = ((centrePx - townSizePx / 2) % townSizePx) - townSizePx;
  return range(firstOffsetPx, lengthPx, townSizePx);
}

interface DrawnBaseMapProps {
  camera: MapCamera;
  isSatellite: boolean;
}

/** An invented town that repeats over the whole world, with a park at the simulated position. */
export function DrawnBaseMap({ camera, isSatellite }: DrawnBaseMapProps): ReactElement {
  const palette = isSatellite ? SATELLITE_PALETTE : STANDARD_PALETTE;
  let townSizePx = TOWN_WORLD_SIZE * camera.worldSizePx;
  while (townSizePx < MIN_TOWN_SIZE_PX) townSizePx *= 4;
  const [centreX, centreY] = projectToScreen(camera, SIMULATED_FIX);
  const origins = cross(
    listTownOffsets(centreX, townSizePx, camera.width),
    listTownOffsets(centreY, townSizePx, camera.height),
  );

  return (
    <Svg width={camera.width} height={camera.height}>
      <Rect width={camera.width} height={camera.height} fill={palette.ground} />
      {origins.map(([x, y], index) => (
        <G key={index} transform={`translate(${x} ${y}) scale(${townSizePx / TOWN_SIZE})`}>
          <Town palette={palette} />
        </G>
      ))}
    </Svg>
  );
}
