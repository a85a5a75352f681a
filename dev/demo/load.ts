import { buildInMemoryFirst } from '../testing/buildInMemoryFirst';
import { buildHarbour } from './buildHarbour';
import { buildNordvik } from './buildNordvik';

const { failures } = await buildInMemoryFirst(async (services, providersUrl) => {
  await buildHarbour(services, providersUrl);
  return buildNordvik(services, providersUrl, { id: 'nordvik' });
});

for (const failure of failures) console.error(`A demo event failed at ${failure}`);
process.exitCode = failures.length > 0 ? 1 : 0;
