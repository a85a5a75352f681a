import { darkTheme, lightTheme } from '@hourwell/theme';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from './foundation/useTheme';
import { UiContext, type UiEnvironment } from './foundation/useUi';
import { OverlayHost } from './overlays/OverlayHost';
import { createOverlayStore, OverlayContext } from './overlays/overlayStore';

/** Goes inside the gesture, safe-area and keyboard providers, and around the navigation. */
export function UiProvider({
  device,
  labels,
  locale,
  formatDate,
  children,
}: PropsWithChildren<UiEnvironment>) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [overlays] = useState(createOverlayStore);
  const environment = useMemo(
    () => ({ device, labels, locale, formatDate }),
    [device, labels, locale, formatDate],
  );
  return (
    <ThemeContext value={theme}>
      <UiContext value={environment}>
        <OverlayContext value={overlays}>
          {children}
          <OverlayHost />
        </OverlayContext>
      </UiContext>
    </ThemeContext>
  );
}
