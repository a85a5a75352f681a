import { createContext, useContext, type ComponentType } from 'react';
import type { DimensionValue } from 'react-native';

export type Haptic = 'tap' | 'select' | 'success' | 'error';

export interface SkeletonProps {
  /** Grey bars, one under the other. */
  bars: readonly { width: DimensionValue; height: number }[];
}

/** Mounted while the user picks. All dates are 'YYYY-MM-DD'. */
export interface DatePickerProps {
  title: string;
  value: string;
  min?: string;
  max?: string;
  onPick(date: string): void;
  onDismiss(): void;
}

/** What the design system needs of the device. */
export interface UiDevice {
  haptic(kind: Haptic): void;
  Skeleton: ComponentType<SkeletonProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export type UiLabels = Record<
  'cancel' | 'choose' | 'clear' | 'close' | 'done' | 'loading' | 'noMatches' | 'retry' | 'search',
  string
>;

export interface UiEnvironment {
  device: UiDevice;
  labels: UiLabels;
  /** A language tag, such as 'sv'. */
  locale: string;
  formatDate(date: string): string;
}

export const UiContext = createContext<UiEnvironment | null>(null);

export function useUi(): UiEnvironment {
  const environment = useContext(UiContext);
  if (!environment) throw new Error('This part needs a UiProvider above it.');
  return environment;
}

export const useHaptic = () => useUi().device.haptic;
