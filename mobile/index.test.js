import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { authorize } from 'react-native-app-auth';
import BootSplash from 'react-native-bootsplash';
import { readAppConfig } from './src/config/AppConfig';
import { openSignInPage } from './src/native/core/openSignInPage';

/** A native library whose every member exists, and answers nothing. */
function mockLibrary(known = {}) {
  const member = () =>
    new Proxy(async () => undefined, {
      get: (_, name) =>
        name === 'then' || typeof name === 'symbol' ? undefined : name === 'toString' ? () => '' : member(),
    });
  return new Proxy({ __esModule: true, ...known }, { get: (target, name) => target[name] ?? member() });
}

jest.mock('./config.json', () => ({
  serverUrl: 'https://functions.example/',
  firebaseApiKey: 'key',
  firebaseProjectId: 'project',
  bugsnagApiKey: 'key',
}));
jest.mock('@bugsnag/react-native', () => mockLibrary());
jest.mock('@notifee/react-native', () => mockLibrary());
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => mockLibrary());
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-background-geolocation', () => mockLibrary());
jest.mock('react-native-blob-util', () => mockLibrary());
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => mockLibrary());
jest.mock('react-native-image-crop-picker', () => mockLibrary());
jest.mock('react-native-image-picker', () => mockLibrary());
jest.mock('react-native-keychain', () => mockLibrary());
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-maps', () => mockLibrary());
jest.mock('react-native-nitro-image', () => mockLibrary());
jest.mock('react-native-pdf', () => mockLibrary());
jest.mock('react-native-permissions', () => mockLibrary());
jest.mock('react-native-share', () => mockLibrary());
jest.mock('react-native-skeleton-placeholder', () => mockLibrary());
jest.mock('react-native-vision-camera', () => mockLibrary());
jest.mock('axios', () => ({ post: jest.fn() }));

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('./index');

test('the production entry mounts, and signs in through the system browser and the configured server', async () => {
  const { post } = require('axios');
  const page = {
    company: 'nordvik',
    issuer: 'https://id.example',
    clientId: 'app',
    scopes: ['openid'],
    authorizationEndpoint: 'https://id.example/auth',
    tokenEndpoint: 'https://id.example/token',
  };
  post.mockResolvedValueOnce({ status: 200, data: page });
  post.mockResolvedValueOnce({
    status: 403,
    data: { refusal: { code: 'sign-in/not-employed', details: {} } },
  });
  authorize.mockResolvedValue({ authorizationCode: 'code', codeVerifier: 'verifier' });

  const [name, getRoot] = register.mock.lastCall;
  render(createElement(getRoot()));
  fireEvent.changeText(await screen.findByLabelText('Company identifier'), 'Nordvik');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(/no active employment/);

  expect(name).toBe('Hourwell');
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
  const [request] = authorize.mock.lastCall;
  expect(request).toMatchObject({
    skipCodeExchange: true,
    usePKCE: true,
    iosPrefersEphemeralSession: true,
    androidPrefersEphemeralSession: true,
    dangerouslyAllowInsecureHttpRequests: false,
    additionalParameters: { prompt: 'login' },
  });
  expect(post.mock.lastCall.slice(0, 2)).toEqual([
    'https://functions.example/exchangeToken/sign-in/exchange',
    {
      company: 'nordvik',
      code: 'code',
      codeVerifier: 'verifier',
      nonce: request.additionalParameters.nonce,
      redirectUri: 'com.hourwell.app:/signed-in',
    },
  ]);
});

test('Entra ID gets a redirect address with a host', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'code', codeVerifier: 'verifier' });
  const grant = await openSignInPage({ issuer: 'https://login.microsoftonline.com/tenant/v2.0' });
  expect(grant.redirectUri).toBe('com.hourwell.app://signed-in/');
  expect(authorize.mock.lastCall[0].redirectUrl).toBe(grant.redirectUri);
});

test('missing settings and a server without HTTPS are each named', () => {
  expect(
    readAppConfig({
      serverUrl: 'http://functions.example',
      firebaseApiKey: ' ',
      firebaseProjectId: 'project',
    }),
  ).toEqual({
    problems: [
      'serverUrl must be an https:// address',
      'firebaseApiKey is missing',
      'bugsnagApiKey is missing',
    ],
  });
});
