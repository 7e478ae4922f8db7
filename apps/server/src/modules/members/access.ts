import { members } from './tables';
import { may, narrowView, tableAccess } from '../../platform/database/policies';

const ADMIN = may('company.manage');

export const memberAccess = [
  tableAccess(members, { select: ADMIN, insert: ADMIN, update: ADMIN }),
  narrowView('member_names', 'id, name, status', members, may('company.read')),
];
