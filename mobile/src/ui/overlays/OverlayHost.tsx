import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Dialog } from './Dialog';
import { useOverlays } from './overlayStore';
import { Toasts } from './Toasts';

/** Shows the toasts and the open question. There is one at the root and one in each sheet; the top one acts. */
export function OverlayHost({ sheetId }: { sheetId?: string }) {
  const onTop = useOverlays(({ sheets }) => sheets[sheets.length - 1] === sheetId);
  const question = useOverlays((overlays) => overlays.question);
  const hasToasts = useOverlays(({ toasts }) => toasts.length > 0);
  if (!onTop || !(question || hasToasts)) return null;

  // iOS presents one modal at a time, and a screen that slides up is one already.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={question !== null}>
        <Toasts />
        {question && <Dialog {...question} />}
      </FullWindowOverlay>
    );
  }
  return (
    <>
      <Toasts />
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={question.title}
          onRequestClose={() => question.answer(false)}
        >
          <Dialog {...question} />
        </Modal>
      )}
    </>
  );
}
