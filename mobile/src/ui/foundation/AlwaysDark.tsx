import { darkTheme } from '@hourwell/theme';
import type { PropsWithChildren } from 'react';
import { ThemeContext } from './useTheme';

/** For parts that lie over a camera picture or a photo, whatever the system's appearance. */
export function AlwaysDark({ children }: PropsWithChildren) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
