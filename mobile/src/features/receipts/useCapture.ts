import { Refusal } from '@hourwell/domain/refusal';
import { useEffect, useRef, useState } from 'react';
import { useShowError } from '../../data/useShowError';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSession } from '../../providers/SessionContext';
import { type Photo, photoRefusal, type Shutter } from '../../services/receipts';
import { keepPhoto, type KeptPhoto, removePhoto } from './keptPhotos';
import { sendPhoto } from './receiptOutbox';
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
  const [picking, setPicking] = useState(false);
  const running = useRef<Promise<void> | null>(null);
  /** On disk, and neither sent nor thrown away. */
  const undecided = useRef<KeptPhoto | null>(null);
  const mounted = useRef(true);

  // Only Retake throws a photo away. Leaving the screen in any other way puts it in the inbox.
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      void Promise.resolve(running.current)
        .then(() => undecided.current && sendPhoto(session, undecided.current))
        .catch(() => undefined);
    };
  }, [session]);

  /** Work outlasts the screen when the person closes it, or when Android takes it down behind the cropper. */
  const isShowing = () => mounted.current && navigation.isFocused();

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
    undecided.current = kept;
    await session.queryClient.prefetchQuery(receiptImageQuery(session, kept.id));
    setShot({ photo, kept });
    if (shot) await removePhoto(session, shot.kept);
  }

  /** Once the screen is gone, the photo is on its way to the inbox as it was. */
  const edit = (change: () => Promise<Photo | null>) =>
    oneAtATime(async () => {
      const edited = await change();
      if (mounted.current) await review(edited);
    });

  async function decide(outcome: Promise<void>) {
    await outcome;
    undecided.current = null;
  }

  async function sendAndCount(kept: KeptPhoto) {
    await sendPhoto(session, kept);
    setSentCount((count) => count + 1);
  }

  // Going back to an earlier inbox would close the form that is waiting for a receipt.
  const showInbox = () =>
    target.attach ? navigation.replace('ReceiptInbox', target) : navigation.popTo('ReceiptInbox', target);

  async function pick() {
    const picked = await session.services.pickPhotos(target.attach ? 1 : MOST_PICKED);
    if (picked.length < 2) return review((await picked[0]?.()) ?? null);
    for (const load of picked) {
      await load()
        .then(async (photo) => sendAndCount(await keepPhoto(session, photo)))
        .catch(report);
    }
    if (isShowing()) showInbox();
  }

  const reviewOf = ({ photo, kept }: Shot) => ({
    id: kept.id,
    rotate: () => edit(() => photo.rotate()),
    crop: () =>
      edit(() => photo.crop({ title: t('camera.crop'), done: common('done'), cancel: common('cancel') })),
    retake: () => oneAtATime(() => decide(removePhoto(session, kept)).then(() => setShot(null))),
    takeAnother: () => oneAtATime(() => decide(sendAndCount(kept)).then(() => setShot(null))),
    accept: () =>
      oneAtATime(async () => {
        await decide(sendPhoto(session, kept));
        if (!isShowing()) return;
        if (sentCount > 0) showInbox();
        else openExpenseWith(navigation, 'replace', kept.id, target);
      }),
  });

  return {
    busy,
    picking,
    sentCount,
    /** One photo for a form that is already open. */
    single: target.attach ?? false,
    review: shot && reviewOf(shot),
    take: (shutter: Shutter) => oneAtATime(() => shutter.takePhoto().then(review)),
    pick: () =>
      oneAtATime(() => {
        setPicking(true);
        return pick().finally(() => setPicking(false));
      }),
    showInbox,
    enterByHand: () => navigation.replace('Expense', { claimId: target.claimId }),
    close: () => navigation.goBack(),
  };
}

export type Capture = ReturnType<typeof useCapture>;
