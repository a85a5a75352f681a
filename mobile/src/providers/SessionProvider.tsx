import { getProfile, type Profile } from '@hourwell/api/sign-in';
import { dateAt } from '@hourwell/domain/calendar';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';
import { LoadError } from '../components/Loaded';
import { useRead } from '../data/useRead';
import { signInTexts } from '../features/sign-in/signInTexts';
import { useTexts } from '../i18n/useTexts';
import type { Session } from '../store/Session';
import { useDraft } from '../store/useDraft';
import { Button, Screen, SkeletonList } from '../ui';
import { useSignOut } from './AppContext';
import { ProfileContext, SessionContext, TodayContext } from './SessionContext';
import { useNow } from './useNow';

/** The profile is kept with the drafts, so that the app opens offline however old its lists are. */
function ProfileProvider({ children }: PropsWithChildren) {
  const t = useTexts(signInTexts);
  const signOut = useSignOut();
  const now = useNow(10_000);
  const query = useRead(getProfile, {}, { offline: false, changedByWrites: false });
  const [kept, keep] = useDraft<Profile>('profile');
  useEffect(() => query.data && keep(query.data), [query.data, keep]);

  const profile = query.data ?? kept;
  if (!profile) {
    return (
      <Screen
        safeTop
        width="narrow"
        footer={query.error && <Button variant="bare" label={t('signOut')} onPress={signOut} />}
      >
        {query.error ? <LoadError query={query} /> : <SkeletonList />}
      </Screen>
    );
  }
  return (
    <ProfileContext value={profile}>
      <TodayContext value={dateAt(now, profile.organisation.zone)}>{children}</TodayContext>
    </ProfileContext>
  );
}

export function SessionProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void session.outbox.flush();
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <ProfileProvider>{children}</ProfileProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
