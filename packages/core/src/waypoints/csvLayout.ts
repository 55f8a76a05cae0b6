import { parseCoordinates, parseDegrees } from '../geo/coordinates';
import { getRawPoint, mapColumns, type ColumnMap } from './columns';
import { parsePosition } from './parsePosition';

export type AxisOrder = 'latLon' | 'lonLat';

export interface CsvLayout {
  columns: ColumnMap;
  header: string[] | null;
  /** The index of the first data row among the non-empty rows. */
  dataStartIndex: number;
  isAxisOrderAmbiguous: boolean;
  /** The number of sampled rows that have a valid position. */
  validRowCount: number;
}

type CellPredicate = (cell: string, index: number, row: string[]) => boolean;

function hasValidPosition(row: string[], columns: ColumnMap): boolean {
  return 'lat' in parsePosition(getRawPoint(row, columns));
}

function hasAxisColumns(columns: ColumnMap): boolean {
  return columns.has('lat') && columns.has('lon');
}

/** Integers are excluded: without a header they are more likely ids, years or elevations. */
function isDegreesCell(cell = ''): boolean {
  if (!/[.,°]/.test(cell)) return false;
  const degrees = parseDegrees(cell, 'lat') ?? parseDegrees(cell, 'lon');
  return degrees !== null && Math.abs(degrees) <= 180;
}

function isPositionCell(cell: string): boolean {
  return /[.°]|,.*,/.test(cell) && parseCoordinates(cell) !== null;
}

function isNameCell(cell: string): boolean {
  return /[^\d\s.,:/+-]/.test(cell) && !isDegreesCell(cell) && !isPositionCell(cell);
}

/** The column index at which most rows have their first cell that satisfies `predicate`. */
function findColumn(rows: string[][], predicate: CellPredicate): number | undefined {
  const rowCounts = new Map<number, number>();
  for (const row of rows) {
    const index = row.findIndex(predicate);
    if (index >= 0) rowCounts.set(index, (rowCounts.get(index) ?? 0) + 1);
  }
  return [...rowCounts].sort((a, b) => b[1] - a[1]).at(0)?.[0];
}

/** Without a name label, the name column is the first unmapped one that holds words. */
function addNameColumn(mappedColumns: ColumnMap, rows: string[][]): ColumnMap {
  const columns = new Map(mappedColumns);
  // The label "Location" is an alias of both fields.
  if (columns.has('position') && columns.get('name') === columns.get('position')) {
    columns.delete(hasAxisColumns(columns) ? 'position' : 'name');
  }
  if (columns.has('name')) return columns;
  const usedIndexes = [...columns.values()];
  const nameIndex = findColumn(
    rows,
    (cell, index) => !usedIndexes.includes(index) && isNameCell(cell),
  );
  return nameIndex === undefined ? columns : columns.set('name', nameIndex);
}

export function detectLayoutByHeader(rows: string[][]): CsvLayout | null {
  for (const [headerIndex, header] of rows.entries()) {
    const columns = mapColumns(header);
    if (!hasAxisColumns(columns) && !columns.has('position') && !columns.has('link')) continue;
    const dataRows = rows.slice(headerIndex + 1);
    const validRowCount = dataRows.filter((row) => hasValidPosition(row, columns)).length;
    if (!hasAxisColumns(columns) && validRowCount === 0) continue;
    return {
      columns: addNameColumn(columns, dataRows),
      header,
      dataStartIndex: headerIndex + 1,
      isAxisOrderAmbiguous: false,
      validRowCount,
    };
  }
  return null;
}

/** The possible position columns, with `axisOrder` first. */
function listCandidateColumns(rows: string[][], axisOrder: AxisOrder): ColumnMap[] {
  const firstIndex = findColumn(
    rows,
    (cell, index, row) => isDegreesCell(cell) && isDegreesCell(row[index + 1]),
  );
  if (firstIndex === undefined) {
    const positionIndex = findColumn(rows, isPositionCell);
    return positionIndex === undefined ? [] : [new Map([['position', positionIndex]])];
  }
  const latLon: ColumnMap = new Map().set('lat', firstIndex).set('lon', firstIndex + 1);
  const lonLat: ColumnMap = new Map().set('lon', firstIndex).set('lat', firstIndex + 1);
  return axisOrder === 'latLon' ? [latLon, lonLat] : [lonLat, latLon];
}

export function detectLayoutByContent(rows: string[][], axisOrder: AxisOrder): CsvLayout | null {
  const candidates = listCandidateColumns(rows, axisOrder).filter((columns) =>
    rows.some((row) => hasValidPosition(row, columns)),
  );
  if (candidates.length === 0) return null;
  const validRows = rows.filter((row) => hasValidPosition(row, candidates[0]));
  const columns = addNameColumn(candidates[0], validRows);
  const isDataRow = (row: string[]) =>
    validRows.includes(row) ||
    (row.length >= columns.size && Boolean(getRawPoint(row, columns).name));
  return {
    columns,
    header: null,
    dataStartIndex: rows.findIndex(isDataRow),
    isAxisOrderAmbiguous: candidates.length > 1,
    validRowCount: validRows.length,
  };
}
