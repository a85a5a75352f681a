import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../providers/AppContext';

/** Asks for the camera at once, and looks again on coming back from the system's settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState(() => camera.permission());
  const [inForeground, setInForeground] = useState(true);

  const ask = useCallback(async () => {
    const granted = await camera.requestPermission().catch(() => false);
    setPermission(granted ? 'granted' : 'denied');
  }, [camera]);

  useEffect(() => {
    if (camera.permission() === 'unasked') void ask();
    const subscription = AppState.addEventListener('change', (state) => {
      setInForeground(state !== 'background');
      if (state === 'active' && camera.permission() !== 'unasked') setPermission(camera.permission());
    });
    return () => subscription.remove();
  }, [camera, ask]);

  // On Android, a dismissed question and "Ask every time" also read as denied, and only asking gets past them.
  async function allow() {
    const wasDenied = camera.permission() === 'denied';
    await ask();
    if (wasDenied && camera.permission() === 'denied') camera.openSettings();
  }

  return { permission, inForeground, allow: () => void allow() };
}
