import { httpTransport, type Transport } from '@hourwell/api';
import { panelSettings } from '../../browser/panel/panelSettings';

const SLOW_MS = 3000;

export const useNetwork = panelSettings('network', { offline: false, slow: false, signInExpired: false });

/** Real requests, through the conditions set in the panel. An expired sign-in sends a token that the server refuses. */
export const conditionedTransport: Transport = async (request) => {
  if (useNetwork.getState().slow) await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  const { offline, signInExpired } = useNetwork.getState();
  if (offline) throw new Error('Offline');
  if (!request.headers.Authorization) useNetwork.setState({ signInExpired: false });
  else if (signInExpired) return httpTransport({ ...request, headers: { Authorization: 'Bearer expired' } });
  return httpTransport(request);
};

/** Also fires when the sign-in is expired, so that the app finds out without a tap. */
export function onReconnect(listener: () => void) {
  window.addEventListener('online', listener);
  const unsubscribe = useNetwork.subscribe((now, before) => {
    if ((before.offline && !now.offline) || (now.signInExpired && !before.signInExpired)) listener();
  });
  return () => {
    window.removeEventListener('online', listener);
    unsubscribe();
  };
}
