import { Refusal } from '@factory-ops/domain/common/refusal';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@factory-ops/domain/imports/columns';
import { type Grid, HEADER_SEARCH_ROWS } from '@factory-ops/domain/imports/table';
import chardet from 'chardet';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

export interface Sheet {
  name: string;
  grid: Grid;
}

const SEPARATORS = [',', ';', '\t', '|'];
// Room for titles, empty rows and totals.
const MAX_LINES = 3 * MAX_IMPORT_ROWS;
const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
const MAX_CELLS = 2_000_000;
const EXCEL_DIGITS = 15;
const FILLED_CELL = /<(?:\w+:)?c [^<>]{0,99}?\br="([A-Z]{1,3})(\d+)"[^<>/]{0,99}>/g;
const ERROR_CELL = /(<(?:\w+:)?c [^<>]{0,99}?\bt=)"e"/g;

export function tooLarge(): Refusal {
  const params = { rows: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES };
  return new Refusal('import_too_large', { field: 'file', params });
}

/** `score` says how well the top of a file reads, and so picks the separator: titles mislead a count of them. */
function readCsv(bytes: Buffer, score: (top: Grid) => number): Grid {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf-8').replace(/\r\n?/g, '\n');
  const parse = (delimiter: string, preview: number): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });
  const scores = SEPARATORS.map((separator) => score(parse(separator, HEADER_SEARCH_ROWS).data));
  const { data, errors } = parse(SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',', MAX_LINES + 1);
  const [error] = errors;
  if (error) throw new Refusal('import_open_quote', { field: 'file', params: { row: (error.row ?? 0) + 1 } });
  return data;
}

/** The reader pads every row to the widest, so two far-flung cells could fill the memory. */
function paddedCellCount(sheetXml: string): number {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of sheetXml.matchAll(FILLED_CELL)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

/** Checks the sizes, and turns errors such as #REF! into text, since the reader would pass them off as blanks. */
function vettedWorkbook(bytes: Buffer): Buffer {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge();
      return true;
    },
  });
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    cells += paddedCellCount(xml);
    parts[name] = strToU8(xml.replace(ERROR_CELL, '$1"str"'));
  }
  if (cells > MAX_CELLS) throw tooLarge();
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  // Excel shows 15 digits, and stores the residue of a formula beyond them.
  const parseNumber = (stored: string): number => Number(Number(stored).toPrecision(EXCEL_DIGITS));
  const sheets = await readExcelFile(vettedWorkbook(bytes), { parseNumber });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    grid: data.map((row) =>
      row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
    ),
  }));
}

/** The sheets of an xlsx file, or a CSV file as one sheet. The bytes say which it is, not the name. */
export async function readSheets(bytes: Buffer, score: (top: Grid) => number): Promise<Sheet[]> {
  try {
    const isBinary = (await fileTypeFromBuffer(bytes))?.mime.startsWith('application/');
    const sheets = isBinary ? await readWorkbook(bytes) : [{ name: '', grid: readCsv(bytes, score) }];
    if (sheets.some(({ grid }) => grid.length > MAX_LINES)) throw tooLarge();
    return sheets;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable', { field: 'file' });
  }
}
