import {
  codeEntry,
  codeRequest,
  codeSent,
  me,
  refreshRequest,
  signInOptions,
  tokens,
} from '@factory-ops/domain/auth/schemas';

import { redeemCode, sendCode } from './codes';
import { getMe } from './queries';
import { endSession, refreshSession } from './sessions';
import { callerOf } from '../../platform/http/caller';
import { addressOf } from '../../platform/http/limits';
import { custom, read } from '../../platform/http/routes';

export const authRoutes = [
  custom({
    method: 'GET',
    path: '/auth/options',
    summary: 'The kinds of contact that this server can send a code to',
    needs: 'public',
    answers: { 200: signInOptions },
    handle: async (_request, _reply, { delivery }) => ({ email: !!delivery.email, phone: !!delivery.phone }),
  }),
  custom({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code',
    needs: 'public',
    body: codeRequest,
    answers: { 200: codeSent },
    handle: (request, _reply, services) =>
      sendCode(services, request.body.email ?? request.body.phone ?? '', addressOf(request)),
  }),
  custom({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a code for tokens',
    needs: 'public',
    body: codeEntry,
    answers: { 200: tokens },
    handle: (request, _reply, services) => redeemCode(services, request.body, addressOf(request)),
  }),
  custom({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange the refresh token for new tokens',
    needs: 'public',
    body: refreshRequest,
    answers: { 200: tokens },
    handle: ({ body }, _reply, services) => refreshSession(services, body.refreshToken),
  }),
  custom({
    method: 'POST',
    path: '/auth/signout',
    summary: 'End the sign-in named by the refresh token, or else by the access token',
    needs: 'public',
    body: refreshRequest.partial().nullish(),
    handle: async (request, reply, services) => {
      const { sessionId } =
        services.signer.verify(request.body?.refreshToken ?? '', 'refresh') ?? callerOf(request);
      await endSession(services, sessionId);
      return reply.code(204).send();
    },
  }),
  read({
    path: '/me',
    summary: 'The user and their companies; accepts pending invites',
    needs: 'signedIn',
    answer: me,
    handle: getMe,
  }),
];
