import type { Transport } from '@hourwell/api';
import type { Profile } from '@hourwell/api/sign-in';
import { instant } from '@hourwell/domain/calendar';
import { organisationSettingsSchema } from '@hourwell/domain/organisation';
import { Refusal } from '@hourwell/domain/refusal';
import { App } from '@hourwell/mobile/App';
import type { Feature } from '@hourwell/mobile/src/features/Feature';
import { homeFeature } from '@hourwell/mobile/src/features/home';
import { punchFeature } from '@hourwell/mobile/src/features/punch';
import { isTab } from '@hourwell/mobile/src/navigation/defineScreen';
import type { DeviceServices } from '@hourwell/mobile/src/services/DeviceServices';
import { jest } from '@jest/globals';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { crashStandIns } from '../stand-ins/crashes';
import { memoryAccounts, memoryDisk } from '../testing/memoryPhone';

// Time passes only while a test waits, so no timer fires between its steps or outlasts it.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

interface Scene {
  /** Home and punching are always there. */
  features?: Feature[];
  /** The screen to start on, and its parameters. */
  open?: [name: string, params?: object];
  /** By the call's path. An answer may throw a refusal; a call with no answer finds the network down. */
  answers?: Record<string, (input: never) => unknown>;
  services?: Partial<DeviceServices>;
  settings?: object;
  role?: Profile['role'];
}

/** Monday 2 March 2026, 09:00 in Stockholm. */
export const NOW = instant(Date.UTC(2026, 2, 2, 8));

function opener([name, params]: [string, object?]): Feature {
  function Lifecycle() {
    const { dispatch } = useNavigation();
    useEffect(() => {
      dispatch(
        isTab(name)
          ? CommonActions.navigate('Tabs', { screen: name, params })
          : CommonActions.navigate(name, params),
      );
    }, [dispatch]);
    return null;
  }
  return { texts: [], Lifecycle };
}

/** Renders the real app as Anna, over a scripted server. */
export async function renderApp({
  features = [],
  open,
  answers = {},
  services: own,
  settings,
  role = 'employee',
}: Scene = {}) {
  const organisation = {
    id: 'nordvik',
    ...organisationSettingsSchema.parse({
      name: 'Nordvik',
      zone: 'Europe/Stockholm',
      currency: 'SEK',
      ...settings,
    }),
  };
  const profile: Profile = { id: 'anna', name: 'Anna Lindqvist', role, organisation };
  const calls: { path: string; input: unknown; token?: string }[] = [];

  const transport: Transport = async ({ url, body, headers }) => {
    const path = url.split('/').slice(2).join('/');
    const answer = answers[path] ?? (path === 'sign-in/profile' && (() => profile));
    if (!answer) throw new Error('Offline');
    calls.push({ path, input: body, token: headers.Authorization });
    try {
      return { status: 200, data: (await answer(body as never)) ?? null };
    } catch (error) {
      if (error instanceof Refusal) return { status: 400, data: { refusal: error.toJSON() } };
      throw error;
    }
  };

  const { disk, storage, files } = memoryDisk();
  const services = {
    serverUrl: '',
    transport,
    storage,
    files,
    accounts: memoryAccounts('anna'),
    openSignInPage: async () => null,
    onReconnect: () => () => undefined,
    now: () => NOW,
    languages: () => ['en'],
    hideSplash: () => undefined,
    ui: { haptic: () => undefined, Skeleton: () => null, DatePicker: () => null },
    ...crashStandIns(),
    ...own,
  } as DeviceServices;

  const view = render(
    <App
      services={services}
      features={[...new Set([homeFeature, punchFeature, ...features]), ...(open ? [opener(open)] : [])]}
    />,
  );
  await act(async () => undefined);
  return { services, disk, calls, unmount: view.unmount };
}
