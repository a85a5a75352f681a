import { Screen } from '../../ui';
import { PunchCard } from '../punch/PunchCard';
import { RefusedPunches } from '../punch/RefusedPunches';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
  return (
    <Screen>
      <RefusedPunches />
      <PunchCard />
      <Shortcuts />
    </Screen>
  );
}
