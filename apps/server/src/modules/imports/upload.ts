import { check } from '@factory-ops/domain/common/issues';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { type Headings, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@factory-ops/domain/imports/columns';
import { findHeader, type Grid, readTable, type Table } from '@factory-ops/domain/imports/table';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { readSheets, tooLarge } from '../../platform/spreadsheets/read';

/** The request's one file, and the text parts that came before or after it. */
export async function receiveUpload<Fields>(
  request: FastifyRequest,
  schema: z.ZodType<Fields>,
): Promise<{ bytes: Buffer; fields: Fields }> {
  if (!request.isMultipart()) throw new Refusal('required', { field: 'file' });
  const texts: Record<string, unknown> = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: MAX_IMPORT_BYTES } })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else texts[part.fieldname] = part.value;
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooLarge() : new Refusal('unreadable');
  }
  const checked = check(schema, texts);
  if (checked.problems) throw new Refusal('invalid', { fieldProblems: checked.problems });
  if (!bytes) throw new Refusal('required', { field: 'file' });
  return { bytes, fields: checked.value };
}

/** Reads the sheet that has the most known headings, so that one workbook can hold products, partners and notes. */
export async function tableIn<Field extends string>(
  bytes: Buffer,
  known: Headings<Field>,
): Promise<Table<Field | 'name'>> {
  const score = (grid: Grid): number => findHeader(grid, known)?.columns.size ?? 0;
  const sheets = await readSheets(bytes, score);
  const bestScore = Math.max(1, ...sheets.map(({ grid }) => score(grid)));
  const best = sheets.filter(({ grid }) => score(grid) === bestScore);
  if (best.length > 1) {
    const params = { sheets: best.map(({ name }) => name).join(', ') };
    throw new Refusal('import_many_sheets', { field: 'file', params });
  }
  const table = readTable(best[0]?.grid ?? [], known);
  if (table.rows.length > MAX_IMPORT_ROWS) throw tooLarge();
  return table;
}
