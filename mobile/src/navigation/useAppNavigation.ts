import { useNavigation } from '@react-navigation/native';
import type { Navigation, Routes, TabName } from './defineScreen';

export const useAppNavigation = () => useNavigation<Navigation>();

/** Shows a tab, closing the screens that cover it. */
export const openTab = <Name extends TabName>(
  navigation: Pick<Navigation, 'navigate'>,
  screen: Name,
  params?: Routes[Name & keyof Routes],
) => navigation.navigate('Tabs', { screen, params }, { pop: true });
