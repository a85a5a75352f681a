import { listReceiptInbox } from '@hourwell/api/receipts';
import { exportTrips } from '@hourwell/api/trips';
import { addDays, type Instant } from '@hourwell/domain/calendar';
import type { Page } from '@hourwell/domain/input';
import { forgotToPunchOut, nextPunchType, type PunchState, stateWithQueued } from '@hourwell/domain/punch';
import { draftTrip, measureRecording, tripEntrySchema } from '@hourwell/domain/trips';
import { punchOutbox, SYNCED_PUNCH } from '@hourwell/mobile/src/features/punch/punchOutbox';
import { newPunch, recordPunch } from '@hourwell/mobile/src/features/punch/recordPunch';
import { keepPhoto } from '@hourwell/mobile/src/features/receipts/keptPhotos';
import { receiptOutbox, sendPhoto } from '@hourwell/mobile/src/features/receipts/receiptOutbox';
import { queueTrip, tripOutbox } from '@hourwell/mobile/src/features/trips/tripOutbox';
import type { Session } from '@hourwell/mobile/src/store/Session';
import { getFirestore } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { recordingOf, simulateDrive } from '../testing/simulateDrive';
import type { TestOrganisation } from '../testing/TestOrganisation';

/** Something that a person enters. Each is known by its time, so that a copy under another id is found too. */
interface Entry {
  /** Resolves when the app would say that it is saved. */
  save(session: Session, at: Instant): Promise<void>;
  onPhone(session: Session): (Instant | null)[];
  onServer(org: TestOrganisation, person: string): Promise<(Instant | null)[]>;
}

async function everyPage<Item>(
  read: (cursor: string | null) => Promise<Page<Item>>,
  cursor: string | null = null,
): Promise<Item[]> {
  const { items, next } = await read(cursor);
  return next ? [...items, ...(await everyPage(read, next))] : items;
}

export const entries: Record<'punch' | 'trip' | 'receipt', Entry> = {
  punch: {
    save(session, at) {
      const queued = session.outbox
        .itemsOf(punchOutbox)
        .flatMap(({ payload, refusal }) => (refusal ? [] : [payload]));
      const state = stateWithQueued(session.drafts.get<PunchState>(SYNCED_PUNCH), queued);
      return recordPunch(session, newPunch(nextPunchType(state), at, forgotToPunchOut(state, at)), false);
    },
    onPhone: ({ outbox }) => outbox.itemsOf(punchOutbox).map(({ payload }) => payload.at),
    async onServer(org, person) {
      const { docs } = await getFirestore()
        .collection(`organisations/${org.id}/punches`)
        .where('userId', '==', org.idOf(person))
        .get();
      return docs.map((punch) => punch.get('at'));
    },
  },
  trip: {
    async save(session, at) {
      const recording = recordingOf(simulateDrive({ km: 1, start: at, seed: at % 9973 }));
      const trip = draftTrip(
        { id: crypto.randomUUID(), userId: session.accountId },
        recording.segments,
        measureRecording(recording).measured,
        'Europe/Stockholm',
      );
      await queueTrip(session, trip, { recording });
      const entry = tripEntrySchema.parse({
        from: 'Office',
        to: 'Site',
        purpose: 'Service',
        vehicle: 'private_car',
      });
      await queueTrip(session, trip, { entry });
    },
    onPhone: ({ outbox }) => outbox.itemsOf(tripOutbox).map(({ payload }) => payload.trip.start),
    async onServer(org, person) {
      const dates = { from: addDays(org.today(), -30), to: org.today() };
      return (await everyPage((cursor) => org.as(person).call(exportTrips, { ...dates, cursor }))).map(
        ({ start }) => start,
      );
    },
  },
  receipt: {
    async save(session, at) {
      const size = { width: 200 + (at % 101), height: 300 + (at % 103) };
      const jpeg = await sharp({ create: { ...size, channels: 3, background: '#eee' } })
        .jpeg()
        .toBuffer();
      await sendPhoto(
        session,
        await keepPhoto(session, { ...size, toJpeg: async () => jpeg.toString('base64') }),
      );
    },
    onPhone: ({ outbox }) => outbox.itemsOf(receiptOutbox).map(({ payload }) => payload.takenAt),
    onServer: async (org, person) =>
      (await everyPage((cursor) => org.as(person).call(listReceiptInbox, { cursor }))).map(
        ({ takenAt }) => takenAt,
      ),
  },
};
