import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { addDays, addMonths, dayCount } from '../calendar';
import { ordinaryRow } from '../time-report';
import { negated, numberOf, sumAmounts } from './Amount';
import { employee, weekOf } from './employee.fixture';
import { linesOf, sumLines, totalsBy } from './Line';
import { totalsOf } from './Position';

const START = '2026-11-01';
const MONTHS = 7;
const SEEN = '2027-06-15';
const dayAt = (offset) => addDays(START, offset);

const policies = fc.record({
  preset: fc.constantFrom('SE', 'DE', 'UK'),
  vacation: fc.record({
    counting: fc.constantFrom('net', 'gross', 'hours'),
    floor: fc.constantFrom(0, -5),
    deductAbsence: fc.boolean(),
  }),
  flex: fc.record({
    max: fc.constantFrom(null, 5),
    overflow: fc.constantFrom('warn', 'comp', 'payroll', 'forfeit'),
  }),
  comp: fc.record({ max: fc.constantFrom(null, 8) }),
});

const starts = fc
  .tuple(fc.integer({ min: 3, max: 6 }), fc.constantFrom('2015-01-01', '2026-02-17', START))
  .map(([days, hired]) => ({ ...weekOf(days), hired, from: START, reportingMode: 'discrepancy' }));

// Each application has ten days to itself, so that none overlap.
const applications = fc.uniqueArray(
  fc.record({
    slot: fc.nat(28),
    length: fc.nat(9),
    type: fc.constantFrom('vacation', 'vacation', 'sick', 'unpaid', 'flex', 'comp'),
    status: fc.constantFrom('approved', 'approved', 'pending'),
  }),
  { selector: ({ slot }) => slot, maxLength: 8 },
);
const dates = fc.nat(220).map(dayAt);
const rows = fc.tuple(
  fc.constant('work'),
  dates,
  fc.integer({ min: 1, max: 400 }),
  fc.constantFrom('ordinary', 'simple', 'paid'),
);
const adjustments = fc.tuple(
  fc.constant('adjust'),
  fc.constantFrom('vacation', 'flex', 'comp'),
  dates,
  fc.integer({ min: -9, max: 9 }),
);

/** Each is a method of the employee with its arguments. */
const events = fc
  .tuple(
    applications.map((all) =>
      all.map(({ slot, length, type, status }) => [
        'away',
        type,
        dayAt(slot * 10),
        dayAt(slot * 10 + length),
        { status },
      ]),
    ),
    fc.array(rows, { maxLength: 8 }),
    fc.array(adjustments, { maxLength: 2 }),
    fc.subarray([
      ['open', 'vacation', 9],
      ['open', 'vacation', 3, { year: 2021 }],
      ['changeTerms', '2027-02-10', weekOf(4, 7)],
      ['leave', '2027-05-20'],
    ]),
  )
  .map((kinds) => kinds.flat());

const lives = fc.record({ policy: policies, start: starts, events });
const live = ({ policy, start, events: happened }) =>
  happened.reduce((anna, [method, ...values]) => anna[method](...values), employee(policy, start));
const monthAt = (index) => addMonths(START, index).slice(0, 7);

/** The same events in another order, with the months approved at any points between them. */
const retold = lives.chain((life) => {
  const all = [...life.events, ...Array(MONTHS).fill(null)];
  return fc.shuffledSubarray(all, { minLength: all.length }).map((shuffled) => {
    let month = 0;
    return [life, { ...life, events: shuffled.map((event) => event ?? ['approve', monthAt(month++)]) }];
  });
});

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20270107, numRuns: 30 });
const figures = (anna) => {
  const { totals, vacation } = anna.on(SEEN);
  return { totals, vacation };
};

afterEach(() => vi.unstubAllEnvs());

it('has lines that add up to each headline', () => {
  holds(retold, ([, life]) => {
    const { history, totals, position } = live(life).on(SEEN);
    expect(totalsBy((balance) => sumLines(linesOf(history, balance)))).toEqual(totals);
    expect(totalsOf(position)).toEqual(totals);
  });
});

it('accounts for every vacation day: granted and adjusted are taken, lapsed or left', () => {
  holds(retold, ([, life]) => {
    const { lots, thisYear } = live(life).on(SEEN).vacation;
    const { saved, granted, adjusted, taken, lapsed } = thisYear.parts;
    expect(sumAmounts([saved, granted, adjusted])).toBe(
      sumAmounts([negated(taken), negated(lapsed), ...lots.map(({ left }) => left)]),
    );
    expect(sumAmounts(Object.values(thisYear.parts))).toBe(thisYear.leftToBook);
    expect(numberOf(lapsed)).toBeLessThanOrEqual(0);
  });
});

it('comes out the same in whatever order facts are entered and months approved', () => {
  holds(retold, ([life, reordered]) => {
    expect(figures(live(reordered))).toEqual(figures(live(life)));
  });
});

it("does not depend on the phone's time zone", () => {
  holds(lives, fc.constantFrom('Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'), (life, zone) => {
    vi.stubEnv('TZ', 'UTC');
    const inUtc = figures(live(life));
    vi.stubEnv('TZ', zone);
    expect(figures(live(life))).toEqual(inUtc);
  });
});

const spans = fc
  .tuple(fc.nat(280), fc.integer({ min: 1, max: 20 }))
  .map(([from, length]) => ({ from: dayAt(from), to: dayAt(from + length) }));
const leaveTypes = fc.constantFrom('vacation', 'flex', 'comp');
const withoutAbsence = (life) =>
  live({ ...life, events: life.events.filter(([method]) => method !== 'away') });

it('is restored by cancelling an application, even one that has been settled', () => {
  holds(lives, leaveTypes, spans, (life, type, { from, to }) => {
    const anna = withoutAbsence(life).away(type, from, to).approve(monthAt(0), monthAt(1), monthAt(2));
    expect(figures(anna.away(type, from, to, { status: 'cancelled' }))).toEqual(
      figures(withoutAbsence(life)),
    );
  });
});

it('charges the same for one application as for its two halves', () => {
  holds(lives, leaveTypes, spans, fc.nat(), (life, type, span, cut) => {
    const middle = addDays(span.from, cut % (dayCount(span) - 1));
    const halves = withoutAbsence(life).away(type, span.from, middle).away(type, addDays(middle, 1), span.to);
    expect(figures(halves)).toEqual(figures(withoutAbsence(life).away(type, span.from, span.to)));
  });
});

it('gives the same real week the same balances in all three reporting modes', () => {
  const day = fc.record({
    late: fc.constantFrom(0, 0, 25, -40),
    overtime: fc.nat(90),
    leave: fc.constantFrom(null, null, 'sick', 'flex', 'comp'),
  });
  holds(policies, fc.array(day, { minLength: 5, maxLength: 5 }), (policy, week) => {
    const [inDays, inGrid, asDeviations] = ['day', 'period', 'discrepancy'].map((reportingMode) => {
      const anna = employee(policy, { from: START, reportingMode });
      week.forEach(({ late, overtime, leave }, index) => {
        const { date, shifts } = anna.plan(monthAt(0))[index + 1];
        const row = ordinaryRow({ id: date, date, minutes: (leave ? 240 : 480) - late, source: 'manual' });
        if (leave) anna.away(leave, date, date, { fromTime: '12:00' });
        if (reportingMode !== 'discrepancy') anna.addRows([row]);
        else if (late !== 0) anna.addRows([{ ...row, replacesShiftId: shifts[0].id }]);
        anna.work(date, overtime, 'simple');
      });
      return anna.on('2026-11-08').totals;
    });
    expect([inGrid, asDeviations]).toEqual([inDays, inDays]);
  });
});

it('changes nothing when an approval is repeated', () => {
  holds(retold, fc.nat(MONTHS - 1), ([, life], month) => {
    const anna = live(life);
    const before = { settlements: structuredClone(anna.settlements), ...figures(anna) };
    anna.approve(monthAt(month));
    expect({ settlements: anna.settlements, ...figures(anna) }).toEqual(before);
  });
});

it('never alters a settled line when terms or policy change', () => {
  holds(lives, policies, dates, (life, policy, date) => {
    const anna = live({
      ...life,
      events: life.events.filter(([method]) => method !== 'changeTerms'),
    }).approve(monthAt(0), monthAt(1));
    const frozen = () => anna.settlements.slice(0, 2).map(({ lines, totals }) => ({ lines, totals }));
    const before = structuredClone(frozen());
    anna.policy = policy;
    // A withdrawn application for the first day has every settled date worked out anew.
    expect(
      anna
        .away('other', START, START, { status: 'withdrawn' })
        .on(SEEN)
        .lines.filter(({ corrects }) => corrects),
    ).toEqual([]);
    anna.changeTerms(date, weekOf(2)).approve(monthAt(2));
    expect(frozen()).toEqual(before);
  });
});
