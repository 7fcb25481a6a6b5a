const MAX_ABBREVIATED_LENGTH = 24;

export function isBlankCell(cell: string): boolean {
  return cell.trim() === '';
}

/** Returns whether `cells` has content beyond its first `columnCount` cells. */
export function hasSurplusCells(cells: readonly string[], columnCount: number): boolean {
  return cells.length > columnCount && !cells.slice(columnCount).every(isBlankCell);
}

/** Shortens `cell` for quoting in a message. */
export function abbreviateCell(cell: string): string {
  return cell.length > MAX_ABBREVIATED_LENGTH ? `${cell.slice(0, MAX_ABBREVIATED_LENGTH)}…` : cell;
}
