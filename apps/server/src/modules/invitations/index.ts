import { idParams } from '@factory-ops/domain/common/schemas';
import { invitationSent } from '@factory-ops/domain/company/schemas';

import { sendInvitation } from './service';
import { custom } from '../../platform/http/routes';
import type { Module } from '../../platform/module';

export const invitationModule: Module = {
  access: [],
  routes: [
    custom({
      method: 'POST',
      path: '/members/:id/invitation',
      summary: 'Send an invited member their invitation again',
      needs: 'company.manage',
      params: idParams,
      answers: { 200: invitationSent },
      handle: async (request) => ({ invitation: await sendInvitation(request, request.params.id) }),
    }),
  ],
};
