import { documents } from './tables';
import { CALLER, may, readAndManage, tableAccess } from '../../platform/database/policies';

const UPLOADER = `${may('documents.upload')} and uploaded_by = ${CALLER.member}`;

export const documentAccess = [
  tableAccess(documents, {
    ...readAndManage('documents.read', 'documents.manage'),
    insert: UPLOADER,
    delete: `${may('documents.manage')} or (${UPLOADER})`,
  }),
];
