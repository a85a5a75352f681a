import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { TextKey, Texts, TextTree } from '../i18n/defineTexts';

export const TAB_NAMES = ['Home', 'Schedule', 'TimeReport', 'Claims'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const isTab = (name: string): name is TabName => TAB_NAMES.some((tab) => tab === name);

declare global {
  namespace ReactNavigation {
    /** Each feature adds its own screens and their parameters. */
    interface RootParamList {
      Tabs: { screen: TabName; params?: object } | undefined;
    }
  }
}

export type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

export interface ScreenDefinition {
  name: string;
  component: ComponentType;
  /** The title's text, as `namespace:key`. */
  title: string;
  options: NativeStackNavigationOptions;
}

/** A screen named in `TAB_NAMES` is a tab; any other covers the tabs, under a header with its title. */
export const defineScreen = <Name extends keyof Routes, Tree extends TextTree>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  texts: Texts<Tree>,
  title: TextKey<Tree>,
  options: NativeStackNavigationOptions = {},
): ScreenDefinition => ({
  name,
  component: component as ComponentType,
  title: `${texts.namespace}:${title}`,
  options,
});
