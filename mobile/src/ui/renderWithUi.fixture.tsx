import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { UiDevice, UiLabels } from './foundation/useUi';
import { UiProvider } from './UiProvider';

/** Each label is its own key. */
const labels = new Proxy({} as UiLabels, { get: (_labels, key) => key });

export function renderWithUi(part: ReactElement, own: Partial<UiDevice> = {}) {
  const device = { haptic: () => undefined, Skeleton: () => null, DatePicker: () => null, ...own };
  return render(
    <SafeAreaProvider>
      <UiProvider device={device} labels={labels} locale="en" formatDate={(date) => date}>
        {part}
      </UiProvider>
    </SafeAreaProvider>,
  );
}
