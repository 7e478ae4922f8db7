import type { Me } from '@factory-ops/domain/auth/schemas';
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { toFailure } from '@/lib/failure';
import { identified, type Session, signedOut } from '@/store/session';

import { type Call, request } from './request';

export type SessionDispatch = ThunkDispatch<{ session: Session }, undefined, UnknownAction>;
export type SessionThunk<Result> = ThunkAction<
  Promise<Result>,
  { session: Session },
  undefined,
  UnknownAction
>;

/** A request as the signed-in person. A refusal that is about them, not the request, updates the session. */
export function sessionRequest<Answer>(call: Call): SessionThunk<Answer> {
  return async (dispatch, getState) => {
    const { session } = getState();
    try {
      return await request<Answer>(session, call);
    } catch (error) {
      const { code } = toFailure(error);
      const stillTheirs = getState().session.me?.id === session.me?.id;
      if (stillTheirs && code === 'signed_out') dispatch(signedOut());
      if (stillTheirs && (code === 'not_a_member' || code === 'forbidden'))
        dispatch(identify()).catch(() => undefined);
      throw error;
    }
  };
}

/** Learns who is signed in, with their companies and roles as they are now. */
export function identify(): SessionThunk<void> {
  return async (dispatch, getState) => {
    const before = getState().session.me;
    const me = await dispatch(sessionRequest<Me>({ path: '/me' }));
    // Unless they signed out while the reply was on its way.
    if (getState().session.me?.id === before?.id) dispatch(identified(me));
  };
}
