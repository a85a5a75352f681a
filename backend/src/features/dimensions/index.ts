import { searchDimensionValues } from '@hourwell/api/dimensions';
import { route, type ServerFeature } from '../../server';
import { dimensionsImport } from './dimensionsImport';
import { searchValues } from './searchValues';

export const dimensionsFeature: ServerFeature = {
  routes: [route(searchDimensionValues, searchValues)],
  imports: [dimensionsImport],
};
