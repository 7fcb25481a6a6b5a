/** Draws the images in assets/images. Run `npm run images:render`. */
import path from 'node:path';

import { chromium } from '@playwright/test';
import { range, sort } from 'd3-array';

import { CHROMIUM_LAUNCH_OPTIONS } from '@dev/chromium';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';

interface BrandImage {
  fileName: string;
  width: number;
  height: number;
  svgContent: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const PRIMARY_COLOR = '#0F4A2F';
const ACCENT_COLOR = '#5FD08A';
const ICON_SIZE = 1024;

const WELCOME_WIDTH = 1000;
const WELCOME_HEIGHT = 1300;
const WELCOME_CROWN = { heightM: 21, crownBaseM: 3.8, crownWidthXM: 16.5, crownWidthYM: 14 };
const WELCOME_POINT_COUNT = 150_000;
const WELCOME_POINT_SHARES = { bark: 0.035, ground: 0.035, limbs: 0.33, foliage: 0.6 };
const PIXELS_PER_METRE = 58;
const GROUND_LINE_Y = 1250;
const VIEW_TILT = 0.13;
/** Coarse colour steps keep the PNG small. */
const COLOR_STEP = 24;

/** Returns a tree standing in wind lines, centred on the icon. At `scale` 1 it is 760 px wide. */
function drawMark(scale: number): string {
  return `
    <g transform="translate(${ICON_SIZE / 2} ${ICON_SIZE / 2}) scale(${scale})"
       fill="none" stroke-linecap="round" stroke-linejoin="round">
      <g fill="${ACCENT_COLOR}">
        <circle cx="0" cy="-205" r="135" />
        <circle cx="-140" cy="-90" r="125" />
        <circle cx="140" cy="-90" r="125" />
        <rect x="-140" y="-120" width="280" height="155" />
      </g>
      <path d="M0-170C18 120 14 260 74 318H-74C-14 260-18 120 0-170ZM0 5L-95-90M0-45L85-130"
            fill="white" stroke="white" stroke-width="32" />
      <g stroke="white" stroke-width="32">
        <path d="M-364 125H-88M88 125H318A46 46 0 1 0 290 42" />
        <path d="M-284 215H-98M98 215H226A46 46 0 1 1 186 284" />
      </g>
    </g>`;
}

function drawWelcomeTree(): string {
  const trunk = createMatureTrunk(88, { seed: 14, leanDeg: 0, groundSlopeDeg: 0 });
  const { positions, colors } = generateTree(
    trunk,
    WELCOME_CROWN,
    WELCOME_POINT_COUNT,
    WELCOME_POINT_SHARES,
  );
  const backToFrontIndices = sort(
    range(positions.length / 3),
    (index) => -positions[3 * index + 1],
  );
  const dots = backToFrontIndices.map((index) => {
    const [x, y, z] = positions.subarray(3 * index, 3 * index + 3);
    const brightness = 1.1 - (0.7 * y) / WELCOME_CROWN.crownWidthYM;
    const channels = Array.from(
      colors?.subarray(3 * index, 3 * index + 3) ?? [],
      (channel) => Math.round((channel * brightness) / COLOR_STEP) * COLOR_STEP,
    );
    const left = Math.round(WELCOME_WIDTH / 2 + x * PIXELS_PER_METRE);
    const top = Math.round(GROUND_LINE_Y - (z + y * VIEW_TILT) * PIXELS_PER_METRE);
    return `<rect x="${left}" y="${top}" width="2" height="2" fill="rgb(${channels.join()})" />`;
  });
  return dots.join('');
}

function defineIcon(fileName: string, svgContent: string): BrandImage {
  return { fileName, width: ICON_SIZE, height: ICON_SIZE, svgContent };
}

async function renderImages(images: BrandImage[]): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { fileName, width, height, svgContent } of images) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(
      `<body style="margin: 0"><svg width="${width}" height="${height}">${svgContent}</svg></body>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderImages([
  defineIcon(
    'icon.png',
    `<rect width="100%" height="100%" fill="${PRIMARY_COLOR}" />${drawMark(1)}`,
  ),
  // Android's safe zone is a circle of 66/108 of the icon's width.
  defineIcon('adaptive-icon.png', drawMark(0.74)),
  defineIcon('splash-icon.png', drawMark(0.8)),
  {
    fileName: 'welcome-tree.png',
    width: WELCOME_WIDTH,
    height: WELCOME_HEIGHT,
    svgContent: drawWelcomeTree(),
  },
]);
