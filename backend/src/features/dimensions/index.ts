import { searchDimensionValues } from '@hourwell/api/dimensions';
import { queryRoute, type ServerFeature } from '../../server';
import { dimensionsImport } from './dimensionsImport';
import { searchValues } from './searchValues';

export const dimensionsFeature: ServerFeature = {
  routes: [queryRoute(searchDimensionValues, searchValues, (_ctx, page) => page)],
  imports: [dimensionsImport],
};
