import { getDropIndex } from '../photoGrid';

it.each([
  ['stays after a short drag', 4, { columns: 0.4, rows: -0.4 }, 4],
  ['moves across rows and columns', 4, { columns: -1.1, rows: -0.8 }, 0],
  ['keeps its row past the edge', 4, { columns: 5, rows: 0 }, 5],
  ['stops at the last photo', 2, { columns: 0, rows: 9 }, 6],
])('a dragged photo %s', (_description, index, offset, expectedIndex) => {
  expect(getDropIndex(index, offset, 7)).toBe(expectedIndex);
});
