import type { Me, Membership } from '@factory-ops/domain/auth/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { HOME_SERVER } from '@/lib/home-server';
import type { Language } from '@/locales/i18n';

export interface Session {
  server: string;
  language: Language;
  me: Me | null;
  companyId: string | null;
}

const initialState: Session = { server: HOME_SERVER, language: 'en', me: null, companyId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Keeps the current company while the user is still in it. */
    identified(session, { payload: me }: PayloadAction<Me>) {
      session.me = me;
      session.companyId = (membershipOf(session) ?? me.memberships[0])?.companyId ?? null;
    },
    companyChosen(session, { payload }: PayloadAction<string>) {
      session.companyId = payload;
    },
    languageChosen(session, { payload }: PayloadAction<Language>) {
      session.language = payload;
    },
    serverChosen: (session, { payload }: PayloadAction<string>) => ({
      ...session,
      server: payload,
      me: null,
      companyId: null,
    }),
    signedOut: (session) => ({ ...session, me: null, companyId: null }),
  },
});

export const { identified, companyChosen, languageChosen, serverChosen, signedOut } = sessionSlice.actions;

export function membershipOf({ me, companyId }: Session): Membership | undefined {
  return me?.memberships.find((membership) => membership.companyId === companyId);
}

/** Whose data this is. Whatever was read under another owner must not be shown. */
export function ownerKeyOf(session: Session): string {
  const membership = membershipOf(session);
  return [session.server, session.me?.id, session.companyId, membership?.role, membership?.customerId].join(
    '|',
  );
}
