import { useEffect } from 'react';
import { PanelChoice, PanelSection } from './controls';
import { panelSettings } from './panelSettings';

const SIZES = { small: [360, 720], phone: [390, 844], tablet: [1024, 768] };

const useScreen = panelSettings('screen', { size: 'phone' as keyof typeof SIZES });

/** Resizes the frame that the app runs in. */
export function ScreenPanel() {
  const { size } = useScreen();
  useEffect(() => {
    const { style } = window.parent.document.body;
    style.setProperty('--screen-width', `${SIZES[size][0]}px`);
    style.setProperty('--screen-height', `${SIZES[size][1]}px`);
  }, [size]);

  return (
    <PanelSection title="Screen">
      <PanelChoice
        label="Size"
        value={size}
        options={{ small: 'Small phone', phone: 'Phone', tablet: 'Tablet' }}
        onChange={(next) => useScreen.setState({ size: next })}
      />
    </PanelSection>
  );
}
