import type { Feature } from '../Feature';
import { ReportedUser } from './ReportedUser';
import { crashTexts } from './texts';

export const crashesFeature: Feature = { texts: [crashTexts], Lifecycle: ReportedUser };
