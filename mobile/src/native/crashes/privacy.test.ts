import { NativeModules, TurboModuleRegistry } from 'react-native';

// Bugsnag's own JavaScript runs here. Only its native half, which would send the reports, is replaced.
const handedOver = [];
const nativeHalf = new Proxy(
  {},
  {
    get:
      (_target, method) =>
      (...values) => {
        handedOver.push({ method, values });
        if (method === 'configure')
          return { apiKey: 'a'.repeat(32), releaseStage: 'production', logger: null };
        return Promise.resolve({ app: {}, device: {}, threads: [], breadcrumbs: [] });
      },
  },
);

const secrets = {
  position: '59.329323',
  image: '/9j/4AAQSkZJRgABAQAAAQABAAD',
  netPay: '28431',
  token: 'eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiJhbm5hIn0.c2lnbmVk',
  signature: 'X-Goog-Signature=0badc0ffee',
  name: 'Lindqvist',
};
const signedUrl = `https://files.example/payslips/1001.pdf?${secrets.signature}`;

let crashes;
let Bugsnag;

beforeAll(() => {
  global.RN$Bridgeless = true;
  NativeModules.BugsnagReactNative = nativeHalf;
  NativeModules.BugsnagReactNativeEmitter = { addListener() {}, removeListeners() {} };
  jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => NativeModules[name]);
  jest.spyOn(console, 'log').mockImplementation(() => {});
  global.fetch = async () => ({ status: 200 });
  ({ crashes } = require('.').nativeCrashServices());
  Bugsnag = require('@bugsnag/react-native').default;
  crashes.setUser('nordvik_1001');
});

async function reportOf(error) {
  handedOver.length = 0;
  console.log('Opening', secrets);
  await fetch(signedUrl);
  Bugsnag.leaveBreadcrumb('Opened', secrets);
  crashes.report(error, 'Payslip');
  await new Promise((resolve) => setTimeout(resolve));
  return handedOver.find(({ method }) => method.startsWith('dispatch')).values[0];
}

const looped = { ...secrets };
looped.self = looped;

test.each([
  ['in a message', new Error(`Could not save ${JSON.stringify(secrets)}`)],
  ['in a cause', new Error('Failed', { cause: new Error(signedUrl) })],
  ['on a line that looks like a stack frame', new Error(`Failed\n    at ${signedUrl}:1:2`)],
  ['after a harmless beginning', new TypeError(`open is not a function (it is ${secrets.netPay})`)],
  ['on the error', Object.assign(new Error('Failed'), { config: secrets })],
  ['thrown as an object', looped],
  ['thrown as text', secrets.token],
])('private data %s reaches neither the event nor a breadcrumb', async (_where, error) => {
  await reportOf(error);
  const sent = JSON.stringify(handedOver);
  for (const secret of Object.values(secrets)) expect(sent).not.toContain(secret);
});

test('a report holds the user id, the screen and what went wrong in the code', async () => {
  const report = await reportOf(new TypeError("Cannot read property 'net' of undefined"));
  expect(report.user).toEqual({ id: 'nordvik_1001' });
  expect(report.context).toBe('Payslip');
  expect(report.errors[0]).toMatchObject({
    errorClass: 'TypeError',
    errorMessage: "Cannot read property 'net' of undefined",
  });
  expect(report.errors[0].stacktrace[0].file).toContain('privacy.test');
});
