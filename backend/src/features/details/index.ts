import { getMyDetails } from '@hourwell/api/details';
import { route, type ServerFeature } from '../../server';
import { myDetails } from './myDetails';

export const detailsFeature: ServerFeature = { routes: [route(getMyDetails, myDetails)] };
