import * as Keychain from 'react-native-keychain';
import type { Keystore } from '../../services/payslips';

export const keystore: Keystore = {
  async get(service) {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async set(service, secret) {
    const stored = await Keychain.setGenericPassword('hourwell', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keystore refused the key');
  },
  async remove(service) {
    await Keychain.resetGenericPassword({ service });
  },
};
