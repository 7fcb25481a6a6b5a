/** Counts code points, so that a surrogate pair is not split. */
const LONG_CELL_PATTERN = /^(.{24}).+/su;

export function isBlankCell(cell: string): boolean {
  return cell.trim() === '';
}

/** Returns whether `cells` has content beyond its first `columnCount` cells. */
export function hasSurplusCells(cells: readonly string[], columnCount: number): boolean {
  return cells.length > columnCount && !cells.slice(columnCount).every(isBlankCell);
}

/** Shortens `cell` for quoting in a message. */
export function abbreviateCell(cell: string): string {
  return cell.replace(LONG_CELL_PATTERN, '$1…');
}
