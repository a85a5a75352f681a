import { PanelSection, PanelToggle } from '../../browser/panel/controls';
import { useNetwork } from './network';

export function CorePanel() {
  const { offline, slow } = useNetwork();
  return (
    <PanelSection title="Phone">
      <PanelToggle
        label="Offline"
        value={offline}
        onChange={(value) => useNetwork.setState({ offline: value })}
      />
      <PanelToggle
        label="Slow network"
        value={slow}
        onChange={(value) => useNetwork.setState({ slow: value })}
      />
      <button onClick={() => useNetwork.setState({ signInExpired: true })}>Expire the sign-in</button>
      <button onClick={() => location.reload()}>Restart the app</button>
    </PanelSection>
  );
}
