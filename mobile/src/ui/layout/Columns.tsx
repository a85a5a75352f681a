import type { Space } from '@hourwell/theme';
import { Children, type PropsWithChildren } from 'react';
import { useLayout } from '../foundation/useLayout';
import { EqualCells } from './EqualCells';

/** Each child is a column on a tablet; on a phone they follow one another. */
export function Columns({ gap = 'md', children }: PropsWithChildren<{ gap?: Space }>) {
  return <EqualCells cells={Children.toArray(children)} gap={gap} stacked={!useLayout().isTablet} />;
}
