import {
  member,
  memberChanges,
  memberName,
  memberQuery,
  newMember,
} from '@factory-ops/domain/company/schemas';

import { getMember, listMembers } from './queries';
import { changeMember, inviteMember, removeMember } from './service';
import { resource } from '../../platform/http/resource';
import { withInvitation } from '../invitations/service';

export const memberRoutes = resource({
  path: '/members',
  noun: 'member',
  record: member.or(memberName),
  list: { needs: 'company.read', query: memberQuery, run: listMembers },
  get: { needs: 'company.manage', run: getMember },
  create: { needs: 'company.manage', body: newMember, run: inviteMember, afterCommit: withInvitation },
  change: { needs: 'company.manage', body: memberChanges, run: changeMember },
  remove: { needs: 'company.manage', run: removeMember },
});
