import { accountDeletion, me, profileChanges } from '@factory-ops/domain/auth/schemas';

import { changeProfile, deleteAccount } from './service';
import { write } from '../../platform/http/routes';
import { getMe } from '../auth/queries';

export const accountRoutes = [
  write({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the user’s name, in each of their companies',
    needs: 'signedIn',
    body: profileChanges,
    apply: (context, { body }) => changeProfile(context, body),
    answer: me,
    readBack: getMe,
  }),
  write({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account, and each company that has no other member',
    needs: 'signedIn',
    body: accountDeletion.nullish(),
    apply: (context, { body }) => deleteAccount(context, body?.confirmation),
  }),
];
