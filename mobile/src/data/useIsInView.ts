import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';

/**
 * Whether the surrounding screen is the one showing; outside any screen, always. It changes in a transition, so
 * that going from one screen to another does not wait for both to render again.
 */
export function useIsInView() {
  const navigation = useContext(NavigationContext);
  const [inView, setInView] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (!navigation) return;
    const update = () => startTransition(() => setInView(navigation.isFocused()));
    const stops = [navigation.addListener('focus', update), navigation.addListener('blur', update)];
    update();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return inView;
}
