import { getHome } from '@hourwell/api/home';
import { LoadError, StaleNotice } from '../../components/Loaded';
import { useRead } from '../../data/useRead';
import { Columns, Screen, SkeletonList, Stack, useLayout } from '../../ui';
import { BalanceChips } from '../balances/BalanceChips';
import { PunchCard } from '../punch/PunchCard';
import { PunchPositionNotice } from '../punch/PunchPositionNotice';
import { RefusedPunches } from '../punch/RefusedPunches';
import { useServerPunch } from '../punch/usePunchState';
import { Agenda } from './Agenda';
import { Shortcuts } from './Shortcuts';

/** Punching and the shortcuts never wait for the server. */
export function HomeScreen() {
  const query = useRead(getHome, {});
  const { isTablet } = useLayout();
  const home = query.data;
  useServerPunch(home?.time.punch);
  const waiting = query.error ? <LoadError query={query} /> : <SkeletonList count={2} />;

  return (
    <Screen hasFields={false} onRefresh={() => query.refetch()}>
      <StaleNotice query={query} />
      <RefusedPunches />
      <Columns>
        <Stack gap="md">
          <PunchCard />
          <PunchPositionNotice />
          {home ? <Agenda home={home} /> : waiting}
          {isTablet && <Shortcuts />}
        </Stack>
        <Stack gap="md">
          {home && <BalanceChips summary={home.balances} />}
          {!isTablet && <Shortcuts />}
        </Stack>
      </Columns>
    </Screen>
  );
}
