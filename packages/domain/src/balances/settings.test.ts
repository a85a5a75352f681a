import { expect, it } from 'vitest';
import { balanceSettingsSchema, policyNamed } from './settings';

const policyOf = (settings, name = null, zone = 'Europe/Stockholm') =>
  policyNamed(balanceSettingsSchema.parse(settings), name, zone);
const problem = (settings) => balanceSettingsSchema.safeParse(settings).error?.issues[0].path.join('.');

it("follows the preset of the zone's country, and keeps no vacation where there is none", () => {
  const zones = ['Europe/Stockholm', 'Europe/Berlin', 'Europe/London'];
  expect(zones.map((zone) => policyOf({}, null, zone).vacation.annualDays)).toEqual([25, 20, 28]);
  expect(policyOf({}, null, 'Europe/Oslo').vacation.enabled).toBe(false);
});

it("lays an agreement's differences over its preset, with hours written in any usual way", () => {
  const settings = {
    policies: {
      office: {
        preset: 'de',
        vacation: { annualDays: 30 },
        flex: { max: '37:20', min: '-7,5' },
        comp: { max: 40 },
      },
    },
  };
  const stored = JSON.parse(JSON.stringify(balanceSettingsSchema.parse(settings)));
  for (const given of [settings, stored])
    expect(policyOf(given)).toMatchObject({
      vacation: { annualDays: 30, carryMonths: 3 },
      flex: { enabled: true, max: 2240, min: -450 },
      comp: { max: 2400, floor: 0 },
    });
});

it('wants a default among several policies', () => {
  const policies = { office: { preset: 'SE' }, berlin: { preset: 'DE' } };
  expect(problem({ policies })).toBe('defaultPolicy');
  expect(policyOf({ policies, defaultPolicy: 'berlin' }).vacation.annualDays).toBe(20);
  expect(policyOf({ policies, defaultPolicy: 'berlin' }, 'office').vacation.annualDays).toBe(25);
});

it('refuses carried days that would last no time', () => {
  expect(problem({ policies: { uk: { preset: 'UK', vacation: { carryMax: 5 } } } })).toBe(
    'policies.uk.vacation.carryMonths',
  );
});
