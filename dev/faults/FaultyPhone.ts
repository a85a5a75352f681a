import { httpTransport, type Transport } from '@hourwell/api';
import type { Instant } from '@hourwell/domain/calendar';
import { punchOutbox } from '@hourwell/mobile/src/features/punch/punchOutbox';
import { receiptOutbox, sendLeftPhotos } from '@hourwell/mobile/src/features/receipts/receiptOutbox';
import { tripOutbox } from '@hourwell/mobile/src/features/trips/tripOutbox';
import type { DeviceServices } from '@hourwell/mobile/src/services/DeviceServices';
import { openSession, runSession, type Session } from '@hourwell/mobile/src/store/Session';
import { currentStack } from '../stack/Stack';
import { memoryAccounts, memoryDisk } from '../testing/memoryPhone';

export type Fault =
  | 'request dropped'
  | 'reply lost'
  | 'request repeated'
  | 'token expired'
  | 'sign-in expired'
  | 'restart'
  | 'disk full';

interface Circumstances {
  idToken: string;
  now(): Instant;
  /** Whether the fault strikes this time. */
  strikes(fault: Fault): boolean;
  wire?: Transport;
}

const never = () => new Promise<never>(() => undefined);

/** The app's real session, outbox and client, on a phone where everything that can go wrong sometimes does. */
export class FaultyPhone {
  readonly person: string;
  readonly hardware = memoryDisk();
  /** Requests that the server is still working on, the app that sent them dead or alive. */
  readonly underWay = new Set<Promise<unknown>>();
  session!: Session;
  private readonly circumstances: Circumstances;
  private kill = () => {};

  constructor(person: string, circumstances: Circumstances) {
    this.person = person;
    this.circumstances = circumstances;
  }

  /** Kills the app, whatever it is in the middle of, then starts it and signs in if that is needed. */
  async restart() {
    this.kill();
    let alive = true;
    const whileAlive = <Service extends object>(service: Service) =>
      new Proxy(service, { get: (target, name) => (alive ? Reflect.get(target, name) : never) });

    const { now, strikes, idToken } = this.circumstances;
    const accounts = memoryAccounts(this.person);
    const services: Partial<DeviceServices> = {
      serverUrl: currentStack().serverUrl,
      transport: (request) => (alive ? this.send(request) : never()),
      storage: whileAlive(this.hardware.storage),
      files: whileAlive(this.hardware.files),
      accounts: {
        ...accounts,
        idToken: async (accountId, renew) =>
          (await accounts.idToken(accountId, renew)) &&
          (strikes(renew ? 'sign-in expired' : 'token expired') ? 'expired' : idToken),
      },
      onReconnect: () => () => undefined,
      now,
    };
    this.session = await openSession(services as DeviceServices, this.person, [
      punchOutbox,
      tripOutbox,
      receiptOutbox,
    ]);
    const stop = runSession(this.session);
    this.kill = () => {
      alive = false;
      stop();
    };
    await sendLeftPhotos(this.session);
  }

  switchOff() {
    this.kill();
  }

  private send: Transport = async (request) => {
    const { strikes, wire = httpTransport } = this.circumstances;
    if (strikes('request dropped')) throw new Error('Dropped');
    const answer = strikes('request repeated') ? wire(request).then(() => wire(request)) : wire(request);
    this.underWay.add(answer);
    await answer.finally(() => this.underWay.delete(answer));
    if (strikes('reply lost')) throw new Error('Lost');
    return answer;
  };
}
