import { balancesFeature } from '@hourwell/mobile/src/features/balances';
import { fireEvent, screen } from '@testing-library/react-native';
import { employee, weekOf } from '../../packages/domain/src/balances/employee.fixture';
import { renderApp } from './renderApp';

/** Opens a balance as the real ledger has it on 2 March 2026. Lines before `pageFrom` come on a second page. */
function openBalance(anna, balance, pageFrom = anna.person.balancesFrom) {
  const { history, forecast, ...summary } = JSON.parse(JSON.stringify(anna.on('2026-03-02 09:00')));
  const own = (lines) => lines.filter((line) => line.balance === balance);
  const items = (recent) =>
    own(history)
      .filter(({ date }) => date >= pageFrom === recent)
      .reverse();
  const page = ({ cursor }) =>
    cursor
      ? { items: items(false), from: summary.from, next: null, today: null }
      : {
          items: items(true),
          from: pageFrom,
          next: items(false)[0]?.date ?? null,
          today: { summary, forecast: own(forecast) },
        };
  return renderApp({
    features: [balancesFeature],
    open: ['BalanceDetail', { balance }],
    answers: { 'balances/statement': page },
  });
}

const row = (name) => screen.findByRole('button', { name });

test('flex lines add up to the headline, with what is not loaded yet brought forward', async () => {
  const anna = employee('SE', { from: '2026-01-01' })
    .open('flex', 750)
    .work('2026-02-03', 520)
    .work('2026-02-04', 470);
  await openBalance(anna, 'flex', '2026-02-01');
  expect(await row('February 2026')).toHaveTextContent(/Balance \+13:00 · not yet approved\+0:30$/);
  expect(await row('Worked 8:40 of 8:00')).toHaveTextContent(/\+0:40$/);
  expect(screen.getByText('Brought forward')).toBeVisible();
  expect(screen.getByText('+12:30')).toBeVisible();

  fireEvent.press(await row('Show earlier'));
  expect(await screen.findByText('Opening balance')).toBeVisible();
  expect(screen.queryByText('Brought forward')).toBeNull();
});

test('a grant shows its arithmetic, and thirds of a day stay exact', async () => {
  const anna = employee('SE', { hired: '2025-01-11', from: '2026-01-01', ...weekOf(3) }).away(
    'vacation',
    '2026-02-02',
    '2026-02-03',
  );
  await openBalance(anna, 'vacation');
  expect(await screen.findByText('25 × 80 of 365 days = 5.48 · rounded up')).toBeVisible();
  expect(await row('2–3 Feb · 2 workdays')).toHaveTextContent(/−3⅓$/);
  expect(screen.getByText('Balance 2⅔ days')).toBeVisible();
});

test('a correction says which dates it is for', async () => {
  const anna = employee('SE', { from: '2026-01-01', reportingMode: 'discrepancy' })
    .away('vacation', '2026-01-12', '2026-01-16')
    .approve('2026-01');
  await openBalance(
    anna.away('vacation', '2026-01-12', '2026-01-16', { cancelledDates: ['2026-01-15', '2026-01-16'] }),
    'vacation',
  );
  expect(await row(/^No longer applies to 15–16 Jan/)).toHaveTextContent(/\+2$/);
});

test('the chart can be heard, and tells the forecast under a finger', async () => {
  await openBalance(
    employee('UK', { from: '2026-01-01' }).away('vacation', '2026-04-13', '2026-04-17'),
    'vacation',
  );
  const chart = await screen.findByRole('img', {
    name: 'Chart. 28 days on 1 Jan, 28 days today, and a forecast of 28 days on 28 Feb 2027.',
  });
  const shownBefore = screen.getAllByText('23 days').length;
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 150 } });
  expect(screen.getByText(/Jul · Forecast$/)).toBeVisible();
  expect(screen.getAllByText('23 days')).toHaveLength(shownBefore + 1);
});
