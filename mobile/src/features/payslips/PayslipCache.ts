import type { Payslip } from '@hourwell/domain/payslips';
import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { DeviceServices } from '../../services/DeviceServices';
import { unlessDiskFails } from '../../store/deviceRefusal';
import { takeTurns } from '../../store/takeTurns';

export type PayslipVersion = Pick<Payslip, 'id' | 'revision'>;

interface Owner {
  accountId: string;
  services: Pick<DeviceServices, 'files' | 'keystore'>;
}

/** The one plain file, which the viewer needs. It exists only while a payslip is on screen. */
export const PLAIN_FILE = 'payslips/open.pdf';

const KEY_BYTES = 32;

export const cacheNameOf = ({ id, revision }: PayslipVersion) => `${id}.${revision}`;

/** A file of format 1 is nonce, AES-256-GCM ciphertext and tag, bound to its own name. */
function createCache({ accountId, services: { files, keystore } }: Owner) {
  const folder = `payslips/v1/${accountId.replace(/[^\w-]/g, '+')}`;
  const keyName = `payslips/${accountId}`;
  const cipherFor = (key: string, name: string) => managedNonce(gcm)(toByteArray(key), utf8ToBytes(name));

  // One step at a time, so that no write lands after the deletion that was meant to follow it.
  const inTurn = takeTurns();

  async function newKey() {
    const key = fromByteArray(randomBytes(KEY_BYTES));
    await files.remove(folder);
    await keystore.set(keyName, key);
    return key;
  }

  return {
    names: () => inTurn(() => files.list(folder)),

    /** Null when it is not here, or can no longer be decrypted. */
    read: (payslip: PayslipVersion) =>
      inTurn(async () => {
        const name = cacheNameOf(payslip);
        const [key, sealed] = await Promise.all([keystore.get(keyName), files.read(`${folder}/${name}`)]);
        return key ? cipherFor(key, name).decrypt(toByteArray(sealed)) : null;
      }).catch(() => null),

    /** Takes the place of the payslip's earlier revisions. */
    keep: (payslip: PayslipVersion, pdf: Uint8Array) =>
      inTurn(async () => {
        const name = cacheNameOf(payslip);
        const key = (await keystore.get(keyName)) ?? (await newKey());
        const earlier = (await files.list(folder)).filter((other) => other.startsWith(`${payslip.id}.`));
        await Promise.all(earlier.map((other) => files.remove(`${folder}/${other}`)));
        await files.write(`${folder}/${name}`, fromByteArray(cipherFor(key, name).encrypt(pdf)));
      }),

    /** Writes the plain file and returns its address. */
    reveal: (pdf: Uint8Array) =>
      inTurn(async () => {
        await unlessDiskFails(files.write(PLAIN_FILE, fromByteArray(pdf)));
        return files.uri(PLAIN_FILE);
      }),

    conceal: () => inTurn(() => files.remove(PLAIN_FILE)),

    clear: () =>
      inTurn(() => Promise.all([keystore.remove(keyName), files.remove(PLAIN_FILE), files.remove(folder)])),
  };
}

export type PayslipCache = ReturnType<typeof createCache>;

const caches = new WeakMap<Owner, PayslipCache>();

/** The payslips that a signed-in person has opened on this phone. */
export function payslipCacheOf(session: Owner): PayslipCache {
  const cache = caches.get(session) ?? createCache(session);
  caches.set(session, cache);
  return cache;
}
