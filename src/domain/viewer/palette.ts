/** Each channel runs from 0 to 255. */
export type RgbColor = [red: number, green: number, blue: number];

export const BARK_COLOR: RgbColor = [214, 184, 142];
export const GRASS_COLOR: RgbColor = [52, 132, 84];
export const SHADED_LEAF_COLOR: RgbColor = [26, 104, 58];
export const SUNLIT_LEAF_COLOR: RgbColor = [122, 220, 104];

/** From the ground to the top of the scan. */
export const HEIGHT_COLORS: RgbColor[] = [
  [84, 132, 235],
  [72, 200, 214],
  [110, 220, 140],
  [250, 236, 120],
];

export function formatRgbColor(color: RgbColor): string {
  return `rgb(${color.map(Math.round).join(', ')})`;
}
