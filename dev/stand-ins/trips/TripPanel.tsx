import { useState } from 'react';
import { PanelChoice, PanelSection, PanelToggle } from '../../browser/panel/controls';
import { type DriveFault, driveFaults } from './driveFaults';
import { type Outing, play, useCar, useGps } from './pretendCar';

const PERMISSIONS = {
  'will-allow': 'Ask, and allow',
  'will-deny': 'Ask, and deny',
  always: 'Always',
  'while-in-use': 'While in use',
  approximate: 'Approximate only',
  blocked: 'Blocked',
};

const FAULTS = Object.fromEntries(Object.keys(driveFaults).map((name) => [name, name])) as Record<
  DriveFault,
  string
>;

export function TripPanel() {
  const { permission, turnedOn } = useGps();
  const busy = useCar((car) => car.playing !== null);
  const [fault, setFault] = useState<DriveFault>('None');
  const outings: Record<string, Outing> = {
    'Drive 2 km': { km: 2, fault },
    'Drive 15 km': { km: 15, fault },
    'Park for 11 minutes': { parkedMinutes: 11 },
  };
  return (
    <PanelSection title="Location">
      <PanelChoice
        label="Location permission"
        value={permission}
        options={PERMISSIONS}
        onChange={(value) => useGps.setState({ permission: value })}
      />
      <PanelToggle
        label="Location is on"
        value={turnedOn}
        onChange={(value) => useGps.setState({ turnedOn: value })}
      />
      <PanelChoice label="GPS fault" value={fault} options={FAULTS} onChange={setFault} />
      {Object.entries(outings).map(([label, outing]) => (
        <button key={label} disabled={busy} onClick={() => play(outing)}>
          {label}
        </button>
      ))}
    </PanelSection>
  );
}
