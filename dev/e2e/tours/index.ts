import { readdirSync } from 'node:fs';
import { createDemoOrganisation } from '../../testing/createDemoOrganisation';
import { fromRoot } from '../../stack/Stack';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { test } from '../fixtures';
import type { Guide, Tour } from './Tour';

let demoCopy: Promise<TestOrganisation> | undefined;
const demo = () => (demoCopy ??= createDemoOrganisation());

/** Declares a test for each feature's file in this folder, which exports its `tour`. */
export function testEveryTour(describe: (feature: string) => string, look: Guide['look']) {
  const features = readdirSync(fromRoot('dev/e2e/tours'))
    .map((file) => file.replace(/\.ts$/, ''))
    .filter((name) => !['index', 'Tour'].includes(name));
  for (const feature of features) {
    test(describe(feature), async ({ phoneOf }) => {
      test.slow();
      const { tour }: { tour: Tour } = await import(`./${feature}.ts`);
      await tour({ demo, phoneOf, look: (phone, screen) => look(phone, `${feature}-${screen}`) });
    });
  }
}
