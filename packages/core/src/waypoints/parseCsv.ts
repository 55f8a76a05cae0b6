import Papa from 'papaparse';
import type { Steps } from '../work/steps';
import type { WaypointCollector } from './collector';
import { getRawPoint } from './columns';
import {
  detectLayoutByContent,
  detectLayoutByHeader,
  type AxisOrder,
  type CsvLayout,
} from './csvLayout';
import { ImportError } from './importError';
import { MAX_POINT_COUNT } from './limits';

/** In order of priority. The comma is last, because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 2 ** 18;
/** The sums in a totals row can form a valid position. */
const TOTALS_LABEL = /^((grand )?totale?s?|sum(me|a)?|somm[ea]|gesamt|ergebnis):?$/i;

interface CsvRow {
  rowNumber: number;
  cells: string[];
}

/** Removes the leading apostrophe or the `="…"` with which spreadsheets mark a cell as text. */
function normalizeCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim().replace(/^'(?=[-+\d][\d.,]*$)|^="(.*)"$/, '$1'));
}

/** Papa Parse treats a quote as text when a space separates it from the delimiter. */
function removeSpaceBeforeQuotes(csv: string, delimiter: string): string {
  return csv.replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, 'gm'), '$1"');
}

function parseSample(csv: string, delimiter: string): string[][] {
  const sample = removeSpaceBeforeQuotes(csv.slice(0, SAMPLE_LENGTH), delimiter);
  const options = { delimiter, newline: '\n', skipEmptyLines: 'greedy' } as const;
  return Papa.parse<string[]>(sample, options).data.slice(0, SAMPLE_ROW_COUNT).map(normalizeCells);
}

/** Tries every delimiter, because title rows and decimal commas mislead Papa Parse's detection. */
function detectLayout(csv: string, axisOrder: AxisOrder) {
  const samples = DELIMITERS.map((delimiter) => ({ delimiter, rows: parseSample(csv, delimiter) }));

  function findBestLayout(detect: (rows: string[][]) => CsvLayout | null) {
    const layouts = samples.flatMap(({ delimiter, rows }) => {
      const layout = detect(rows);
      return layout ? [{ ...layout, delimiter }] : [];
    });
    layouts.sort((a, b) => b.validRowCount - a.validRowCount || b.columns.size - a.columns.size);
    return layouts.at(0);
  }

  return (
    findBestLayout(detectLayoutByHeader) ??
    findBestLayout((rows) => detectLayoutByContent(rows, axisOrder))
  );
}

function parseNonEmptyRows(csv: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpaceBeforeQuotes(csv, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber++;
      // After an unclosed quote, the following rows would be parsed as part of one cell.
      if (errors.length > 0 && cells.some((cell) => cell.includes('\n'))) {
        throw new ImportError('unclosedQuote', rowNumber);
      }
      if (cells.some((cell) => cell.trim())) rows.push({ rowNumber, cells });
      if (rows.length > MAX_POINT_COUNT + SAMPLE_ROW_COUNT) throw new ImportError('tooManyPoints');
    },
  });
  return rows;
}

export function* parseCsv(
  csv: string,
  collector: WaypointCollector,
  axisOrder: AxisOrder,
): Steps<void> {
  const layout = detectLayout(csv, axisOrder);
  if (!layout) throw new ImportError('unknownFormat');
  const { columns, header, dataStartIndex, delimiter } = layout;
  collector.isAxisOrderAmbiguous = layout.isAxisOrderAmbiguous;
  yield 0;

  const rows = parseNonEmptyRows(csv, delimiter);
  for (let index = dataStartIndex; index < rows.length; index++) {
    const { rowNumber } = rows[index];
    const cells = normalizeCells(rows[index].cells);
    const isRepeatedHeader = header?.every((label, column) => label === cells[column]);
    if (isRepeatedHeader) continue;

    const raw = getRawPoint(cells, columns);
    // An unquoted delimiter shifts the cells: "47,5,10,7" must not become 47° N, 5° E.
    const hasExtraCells = header && cells.slice(header.length).some(Boolean);
    const isTotalsRow = index === rows.length - 1 && TOTALS_LABEL.test(cells[0]);
    if (hasExtraCells) collector.skipEntry('extraColumns', raw.name, { rowNumber });
    else if (isTotalsRow) collector.skipEntry('noPosition', cells[0], { rowNumber });
    else collector.addPoint(raw, rowNumber);
    yield index / rows.length;
  }
}
