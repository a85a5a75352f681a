import { type Instant, instant, MS_PER_HOUR } from '@hourwell/domain/calendar';
import {
  draftTrip,
  isOnEarth,
  type MeterReading,
  packFixes,
  type Trip,
  TripMeter,
} from '@hourwell/domain/trips';
import { createStore } from 'zustand/vanilla';
import type { Tracking, TripFix } from '../../../services/trips';
import type { Session } from '../../../store/Session';
import { takeTurns } from '../../../store/takeTurns';
import { queueTrip, waitingChange } from '../tripOutbox';
import { canRecord } from './AccessState';
import { type Drive, endSegments, isRunning } from './Drive';
import { LocationGate } from './LocationGate';
import { measureOnce } from './measureOnce';

const DRIVE = 'trips/drive';

export interface RecorderState {
  drive: Drive | null;
  /** Null while a drive is being rebuilt after a restart. */
  reading: MeterReading | null;
}

/**
 * Records one person's drives. Each step goes to disk first, and the location service then follows what
 * is on disk, so the app can be killed between any two lines.
 */
export class Recorder {
  readonly store;
  readonly gate: LocationGate;
  /** In the driver's language. */
  notice: Tracking['notice'] = { title: '', text: '', channelName: '' };
  private readonly session: Session;
  private meter: TripMeter;
  private faked = false;
  private readonly inTurn = takeTurns();

  constructor(session: Session) {
    const drive = session.drafts.get<Drive>(DRIVE);
    this.session = session;
    this.gate = new LocationGate(session.services.location, session.drafts);
    this.meter = new TripMeter(drive?.segments ?? []);
    this.store = createStore<RecorderState>(() => ({ drive, reading: null }));
  }

  /** Takes up a drive that was under way, and follows the phone until the returned function is called. */
  follow(onError: (error: unknown) => void) {
    const { location } = this.session.services;
    const catchUp = () =>
      void this.inTurn(() => this.steerLocation().finally(() => this.recover())).catch(onError);
    const stops = [location.onFix((fix) => this.take(fix)), location.onAccessChange(catchUp)];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }

  /** The trip's own time. It never runs backwards, and keeps up with satellites that are ahead of the phone. */
  now(): Instant {
    const { drive, reading } = this.store.getState();
    const [now, last] = [this.session.services.now(), drive?.segments.at(-1)];
    const lastFixAt = Math.min(reading?.lastFix?.t ?? 0, now + MS_PER_HOUR);
    return instant(Math.max(now, lastFixAt, last?.end ?? last?.start ?? 0));
  }

  route(limit: number) {
    return this.meter.route(limit);
  }

  start(trip: Pick<Drive, 'id' | 'userId' | 'zone'>) {
    return this.inTurn(async () => {
      if (this.store.getState().drive) return;
      await this.save({
        ...trip,
        segments: [{ start: this.now(), end: null }],
        stopped: false,
        confirmedAt: null,
      });
    });
  }

  pause() {
    return this.change((drive) => ({ ...drive, segments: endSegments(drive, this.now()) }));
  }

  resume() {
    return this.change((drive) =>
      isRunning(drive) || drive.stopped
        ? drive
        : { ...drive, segments: [...drive.segments, { start: this.now(), end: null }] },
    );
  }

  /** The driver says that the trip goes on after a standstill. */
  confirm() {
    return this.change((drive) => ({ ...drive, confirmedAt: this.now() }));
  }

  /** Resolves to the draft once it is in the outbox. */
  stop(): Promise<Trip | null> {
    return this.inTurn(async () => {
      await this.apply((drive) => ({ ...drive, segments: endSegments(drive, this.now()), stopped: true }));
      return this.handOver();
    });
  }

  private change(next: (drive: Drive) => Drive) {
    return this.inTurn(() => this.apply(next));
  }

  private async apply(next: (drive: Drive) => Drive) {
    const { drive } = this.store.getState();
    if (drive) await this.save(next(drive));
  }

  /** With a full disk the step is still taken, so that Stop always ends the collecting, and then reported. */
  private async save(drive: Drive) {
    this.meter.segments = drive.segments;
    this.store.setState({ drive, reading: this.meter.read() });
    await this.session.drafts.set(DRIVE, drive).finally(() => this.steerLocation());
  }

  private async steerLocation() {
    const { location } = this.session.services;
    const { drive } = this.store.getState();
    const running = drive && isRunning(drive);
    if (!running) await location.stop();
    const access = await this.gate.check();
    if (running && canRecord(access))
      await location.start({ tripId: drive.id, always: access === 'always', notice: this.notice });
  }

  private isOwn(fix: TripFix) {
    return fix.tripId === this.store.getState().drive?.id && isOnEarth(fix);
  }

  private take(fix: TripFix) {
    if (!this.isOwn(fix)) return;
    this.meter.add(fix);
    this.faked ||= fix.faked;
    const { reading } = this.store.getState();
    if (reading) this.store.setState({ reading: this.meter.read() });
  }

  private async takeStoredFixes() {
    const stored = await this.session.services.location.storedFixes();
    const own = stored.filter((fix) => this.isOwn(fix));
    this.meter = new TripMeter(this.meter.segments, [...own, ...this.meter.fixes()]);
    this.faked ||= own.some((fix) => fix.faked);
  }

  private async recover() {
    const { drive, reading } = this.store.getState();
    if (drive?.stopped) await this.handOver();
    else if (drive && !reading) {
      await this.takeStoredFixes();
      this.store.setState({ reading: this.meter.read() });
    }
  }

  /** The fixes are destroyed only once the outbox has them. */
  private async handOver(): Promise<Trip | null> {
    const { drive } = this.store.getState();
    if (!drive) return null;
    let trip = waitingChange(this.session, drive.id)?.trip;
    if (!trip) {
      await this.takeStoredFixes();
      const segments = endSegments(drive, this.now());
      const recording = { segments, fixes: packFixes(this.meter.fixes()), faked: this.faked };
      trip = draftTrip(drive, segments, measureOnce(recording).measured, drive.zone);
      await queueTrip(this.session, trip, { recording });
    }
    await this.session.services.location.clearStoredFixes();
    await this.session.drafts.remove(DRIVE);
    this.meter = new TripMeter([]);
    this.faked = false;
    this.store.setState({ drive: null, reading: null });
    return trip;
  }
}
