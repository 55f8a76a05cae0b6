import type { LonLat } from '../../api/features';
import { gridPointOf, type GridFrame, type GridPoint } from '../grid';

/** The columns, in ascending order, at which the polygon's edges cross `row`. */
function findRowCrossings(vertices: GridPoint[], row: number): number[] {
  const columns: number[] = [];
  vertices.forEach((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    if (from.row > row === to.row > row) return;
    const share = (row - from.row) / (to.row - from.row);
    columns.push(from.column + (to.column - from.column) * share);
  });
  return columns.sort((a, b) => a - b);
}

/** The cells of `frame` whose centres lie inside `outline`. */
export function rasterizeOutline(frame: GridFrame, outline: LonLat[]): GridPoint[] {
  const vertices = outline.map(([lon, lat]) => gridPointOf(frame, { lat, lon }));
  const vertexRows = vertices.map(({ row }) => row);
  const firstRow = Math.max(0, Math.ceil(Math.min(...vertexRows)));
  const lastRow = Math.min(frame.rows - 1, Math.max(...vertexRows));

  const cells: GridPoint[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    const crossings = findRowCrossings(vertices, row);
    for (let pair = 0; pair < crossings.length; pair += 2) {
      const firstColumn = Math.max(0, Math.ceil(crossings[pair]));
      const lastColumn = Math.min(frame.columns - 1, crossings[pair + 1]);
      for (let column = firstColumn; column <= lastColumn; column++) cells.push({ column, row });
    }
  }
  return cells;
}
