import type { Space } from '@hourwell/theme';
import { Children, type PropsWithChildren } from 'react';
import { useLayout } from '../foundation/useLayout';
import { EqualCells } from './EqualCells';

/** Fields or buttons of equal width on one line, until large text leaves no room for that. */
export function SideBySide({ gap = 'ms', children }: PropsWithChildren<{ gap?: Space }>) {
  const { hasLargeText, isTablet } = useLayout();
  return <EqualCells cells={Children.toArray(children)} gap={gap} stacked={hasLargeText && !isTablet} />;
}
