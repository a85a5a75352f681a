import { PanelChoice, PanelSection } from '../../browser/panel/controls';
import { type SceneName, scenes } from './scenes';
import { useCameraSettings } from './useCameraSettings';

const sceneLabels = Object.fromEntries(Object.entries(scenes).map(([name, { label }]) => [name, label]));

export function ReceiptPanel() {
  const settings = useCameraSettings();
  return (
    <PanelSection title="Camera">
      <PanelChoice
        label="Camera permission"
        value={settings.permission}
        options={{ granted: 'Allowed', unasked: 'Not asked yet', denied: 'Denied' }}
        onChange={(permission) => useCameraSettings.setState({ permission })}
      />
      <PanelChoice
        label="Pointed at"
        value={settings.scene}
        options={sceneLabels as Record<SceneName, string>}
        onChange={(scene) => useCameraSettings.setState({ scene })}
      />
    </PanelSection>
  );
}
