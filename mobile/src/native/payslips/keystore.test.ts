import * as Keychain from 'react-native-keychain';
import { keystore } from './keystore';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain'),
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => false),
}));

test('a key stays on this device, and needs no fingerprint', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce({ service: 'payslips' });
  await keystore.set('payslips', 'secret');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('hourwell', 'secret', {
    service: 'payslips',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test("the library's `false` is a missing key when reading, and a failure when writing", async () => {
  expect(await keystore.get('payslips')).toBeNull();
  await expect(keystore.set('payslips', 'secret')).rejects.toThrow('refused');
});
