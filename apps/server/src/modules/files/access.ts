import { getTableName, type Table } from 'drizzle-orm';

import { fileLinks, files } from './tables';
import { CALLER, may, narrowView, tableAccess } from '../../platform/database/policies';

export function fileAccess(holders: Table[]): string[] {
  const own = `uploaded_by = ${CALLER.member}`;
  // Each holder's own policies decide whether its record exists for the caller.
  const recordIsReadable = holders
    .map(getTableName)
    .map(
      (holder) =>
        `(holder = '${holder}' and exists (select from ${holder} where ${holder}.id = file_links.record_id))`,
    );
  return [
    // The two tables' policies cannot both read the other, so the links ask this view.
    narrowView('own_files', 'id', files, own),
    tableAccess(files, {
      select: `${own} or exists (select from file_links where file_id = files.id)`,
      insert: `${may('files.upload')} and ${own}`,
    }),
    tableAccess(fileLinks, {
      select: [...recordIsReadable, 'false'].join(' or '),
      insert: `${may('files.upload')} and exists (select from app.own_files where id = file_id)`,
      delete: may('files.upload'),
    }),
  ];
}
