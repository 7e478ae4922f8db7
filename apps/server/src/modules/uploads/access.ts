import { uploadComments, uploads } from './tables';
import { atOwnSite, CALLER, may, tableAccess } from '../../platform/database/policies';

const AUTHOR = `${may('uploads.post')} and author_id = ${CALLER.member}`;
const AUTHOR_OR_ADMIN = `${may('uploads.manage')} or (${AUTHOR})`;

/** A viewer who is tied to a customer sees only what hangs on a record that they can read. */
const readableThrough = (table: string, column: string): string =>
  `${may('uploads.read')} and (${CALLER.customer} is null or exists (select from ${table} where ${table}.id = ${column}))`;

export const uploadAccess = [
  tableAccess(uploads, {
    select: readableThrough('orders', 'uploads.order_id'),
    insert: `${AUTHOR} and ${atOwnSite('site_id')}`,
    update: AUTHOR,
    delete: AUTHOR_OR_ADMIN,
  }),
  tableAccess(uploadComments, {
    select: readableThrough('uploads', 'upload_comments.upload_id'),
    insert: AUTHOR,
    delete: AUTHOR_OR_ADMIN,
  }),
];
