import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { LoadingState } from '@/components/states';
import { applyLanguage } from '@/locales/i18n';
import { CompanyNavigator } from '@/navigation/company-navigator';
import { lazyScreen } from '@/navigation/lazy-screen';
import { refreshIdentity } from '@/services/auth';
import { ownerKeyOf } from '@/store/session';
import { useStored } from '@/store/store';

const SignIn = lazyScreen(() => import('@/screens/sign-in/sign-in-screen'));
const CreateCompany = lazyScreen(() => import('@/screens/sign-in/create-company-screen'));

/** Chooses between Sign in, Create Company and the app. Someone already known goes in without waiting for the server. */
export function SessionGate(): ReactElement {
  const session = useStored((state) => state.session);
  const [checked, setChecked] = useState(false);

  useEffect(() => void applyLanguage(session.language), [session.language]);

  useEffect(() => {
    void refreshIdentity().then(() => setChecked(true));
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void refreshIdentity(),
    );
    return () => foreground?.remove();
  }, []);

  if (!session.me) return checked ? <SignIn /> : <LoadingState />;
  return session.companyId ? <CompanyNavigator key={ownerKeyOf(session)} /> : <CreateCompany />;
}
