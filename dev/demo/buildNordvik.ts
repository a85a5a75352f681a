import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { addMonths, clockTime, dateAt, instant, instantOf, monthAround } from '@hourwell/domain/calendar';
import { buildOrganisation } from '../testing/buildOrganisation';
import { demoFeatures } from './demoFeatures';
import { demoPeople } from './demoPeople';

const ZONE = 'Europe/Stockholm';

/** Imports the demo organisation and lives through its three months up to `now`. An event that fails is skipped and listed. */
export async function buildNordvik(
  services: ServerServices,
  providersUrl: string,
  { id = undefined as string | undefined, now = Date.now() } = {},
) {
  const today = dateAt(instant(now), ZONE);
  const dates = { today, start: monthAround(addMonths(today, -3)).from };
  const org = await buildOrganisation(services, providersUrl, {
    id,
    now: `${dates.start} 00:00`,
    people: demoPeople,
    settings: Object.assign(
      { name: 'Nordvik Energi AB', zone: ZONE },
      ...demoFeatures.map(({ settings }) => settings),
    ),
    files: Object.assign({}, ...(await Promise.all(demoFeatures.map((feature) => feature.files?.(dates))))),
  });

  const events: { when: string; at: number; happen: () => unknown }[] = [];
  for (const feature of demoFeatures)
    feature.story?.({
      ...dates,
      org,
      at: (date, time, happen) =>
        events.push({ when: `${date} ${time}`, at: instantOf(date, clockTime(time), ZONE), happen }),
    });
  events.push({ when: 'now', at: now, happen: org.runScheduled });

  const failures: string[] = [];
  for (const { when, at, happen } of events.filter((event) => event.at <= now).sort((a, b) => a.at - b.at)) {
    org.setTime(at);
    try {
      await happen();
    } catch (error) {
      const { message, details = '', stack } = error as Error & { details?: object };
      failures.push(
        `${when}: ${message} ${JSON.stringify(details)} ${/dev\/demo\/[\w./:-]+/.exec(stack ?? '') ?? ''}`,
      );
    }
  }
  org.setTime(null);
  return { org, failures };
}
