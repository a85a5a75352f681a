import { Refusal } from '@hourwell/domain/refusal';
import { useEffect, useRef, useState } from 'react';
import { useShowError } from '../../data/useShowError';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSession } from '../../providers/SessionContext';
import type { Photo, Shutter } from '../../services/receipts';
import { keepPhoto, type KeptPhoto, removePhoto } from './keptPhotos';
import { photoRefusal, sendLeftPhotos, sendPhoto } from './receiptOutbox';
import { openExpenseWith, type ReceiptTarget } from './receiptTarget';
import { receiptTexts } from './receiptTexts';
import { receiptImageQuery } from './useReceiptImage';

const MOST_PICKED = 20;

/** The photo under review: at full size for cropping, and as it is kept. */
interface Shot {
  photo: Photo;
  kept: KeptPhoto;
}

export function useCapture(target: ReceiptTarget) {
  const session = useSession();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const t = useTexts(receiptTexts);
  const common = useTexts(commonTexts);
  const [shot, setShot] = useState<Shot | null>(null);
  const [sentCount, setSentCount] = useState(0);
  const [busy, setBusy] = useState(false);
  const running = useRef<Promise<void> | null>(null);

  // Only Retake throws a photo away. Leaving the screen in any other way puts it in the inbox.
  useEffect(
    () => () =>
      void Promise.resolve(running.current)
        .then(() => sendLeftPhotos(session))
        .catch(() => undefined),
    [session],
  );

  const report = (error: unknown) =>
    showError(error instanceof Refusal ? error : photoRefusal('photo-failed'));

  function oneAtATime(work: () => Promise<unknown>) {
    if (running.current) return;
    setBusy(true);
    running.current = work()
      .catch(report)
      .then(() => {
        running.current = null;
        setBusy(false);
      });
  }

  /** An edited photo is on disk before the one that it replaces is removed. */
  async function review(photo: Photo | null) {
    if (!photo) return;
    const kept = await keepPhoto(session, photo);
    await session.queryClient.prefetchQuery(receiptImageQuery(session, kept.id));
    setShot({ photo, kept });
    if (shot) await removePhoto(session, shot.kept);
  }

  // Going back to an earlier inbox would close the form that is waiting for a receipt.
  const showInbox = () =>
    target.attach ? navigation.replace('ReceiptInbox', target) : navigation.popTo('ReceiptInbox', target);

  async function pick() {
    const picked = await session.services.pickPhotos(target.attach ? 1 : MOST_PICKED);
    if (picked.length < 2) return review((await picked[0]?.()) ?? null);
    for (const load of picked) {
      await load()
        .then(async (photo) => sendPhoto(session, await keepPhoto(session, photo)))
        .catch(report);
    }
    showInbox();
  }

  const reviewOf = ({ photo, kept }: Shot) => ({
    id: kept.id,
    rotate: () => oneAtATime(() => photo.rotate().then(review)),
    crop: () =>
      oneAtATime(() =>
        photo.crop({ title: t('camera.crop'), done: common('done'), cancel: common('cancel') }).then(review),
      ),
    retake: () => oneAtATime(() => removePhoto(session, kept).then(() => setShot(null))),
    takeAnother: () =>
      oneAtATime(async () => {
        await sendPhoto(session, kept);
        setSentCount(sentCount + 1);
        setShot(null);
      }),
    accept: () =>
      oneAtATime(async () => {
        await sendPhoto(session, kept);
        if (sentCount > 0) showInbox();
        else openExpenseWith(navigation, 'replace', kept.id, target);
      }),
  });

  return {
    busy,
    sentCount,
    /** One photo for a form that is already open. */
    single: target.attach ?? false,
    review: shot && reviewOf(shot),
    take: (shutter: Shutter) => oneAtATime(() => shutter.takePhoto().then(review)),
    pick: () => oneAtATime(pick),
    showInbox,
    enterByHand: () => navigation.replace('Expense', { claimId: target.claimId }),
    close: () => navigation.goBack(),
  };
}

export type Capture = ReturnType<typeof useCapture>;
