import { discardedFiles, storageUse } from './tables';
import { closedTable, may, ownerFunction, tableAccess } from '../../platform/database/policies';

export const storageAccess = [
  tableAccess(storageUse, { select: may('files.upload') }),
  closedTable(discardedFiles),
  ownerFunction(
    'account_for_file()',
    `returns trigger language plpgsql as $$ begin
      if tg_op = 'INSERT' then
        insert into storage_use values (new.company_id, new.size_bytes)
          on conflict (company_id) do update set bytes = storage_use.bytes + excluded.bytes;
      else
        update storage_use set bytes = bytes - old.size_bytes where company_id = old.company_id;
        insert into discarded_files (store_key, mime) values (old.store_key, old.mime) on conflict do nothing;
      end if;
      return null;
    end $$`,
  ),
  'create trigger account_for_file after insert or delete on files for each row execute function app.account_for_file()',
];
