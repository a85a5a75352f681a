import type { IconName } from './icons';

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}
