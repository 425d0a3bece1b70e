export const COLUMN_COUNT = 3;

function clamp(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

/** The index of the cell nearest to one dragged from `index` by an offset measured in cells. */
export function getDropIndex(
  index: number,
  offset: { columns: number; rows: number },
  cellCount: number,
): number {
  const lastRow = Math.floor((cellCount - 1) / COLUMN_COUNT);
  const column = clamp((index % COLUMN_COUNT) + Math.round(offset.columns), COLUMN_COUNT - 1);
  const row = clamp(Math.floor(index / COLUMN_COUNT) + Math.round(offset.rows), lastRow);
  return Math.min(row * COLUMN_COUNT + column, cellCount - 1);
}
