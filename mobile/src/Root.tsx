import type { NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SignInScreen } from './features/sign-in/SignInScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { SignOutContext, useFeatures, useServices } from './providers/AppContext';
import { SessionProvider } from './providers/SessionProvider';
import { createSignInState } from './store/SignInState';
import { Screen } from './ui';

/** Sign-in, or the signed-in person's app. */
export function Root() {
  const services = useServices();
  const features = useFeatures();
  const [signIn] = useState(() => createSignInState(services, features));
  const state = useStore(signIn.store);
  // Where each person was, so that signing in after an expiry leads back to their form.
  const [places] = useState(() => new Map<string, NavigationState | undefined>());

  useEffect(() => signIn.start(), [signIn]);
  useEffect(() => {
    if (state.status !== 'starting') services.hideSplash();
    if (state.status === 'signed-out' && !state.expired) places.clear();
  }, [state, services, places]);

  if (state.status === 'failed') throw state.error;
  if (state.status === 'starting') return <Screen />;
  if (state.status === 'signed-out') return <SignInScreen expired={state.expired} />;
  const { accountId } = state.session;
  return (
    <SignOutContext value={signIn.signOut}>
      <SessionProvider key={accountId} session={state.session}>
        <RootNavigator
          initialState={places.get(accountId)}
          onStateChange={(place) => places.set(accountId, place)}
        />
      </SessionProvider>
    </SignOutContext>
  );
}
