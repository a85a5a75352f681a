import { getMyDetails } from '@hourwell/api/details';
import { route, type ServerFeature } from '../../server';
import { describeCaller } from './describeCaller';

export const detailsFeature: ServerFeature = { routes: [route(getMyDetails, describeCaller)] };
