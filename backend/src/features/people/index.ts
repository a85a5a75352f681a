import type { ServerFeature } from '../../server';
import { checkNamesInUse } from './checkNamesInUse';
import { peopleImport } from './peopleImport';

export const peopleFeature: ServerFeature = { imports: [peopleImport], checkSettings: checkNamesInUse };
