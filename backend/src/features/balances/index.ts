import { getBalances, getBalancesOn, getStatement } from '@hourwell/api/balances';
import { route, type ServerFeature } from '../../server';
import { adjustmentsImport } from './adjustmentsImport';
import { balancesOnDate } from './balancesOnDate';
import { balanceSummary } from './balanceSummary';
import { openingBalancesImport } from './openingBalancesImport';
import { statement } from './statement';

export const balancesFeature: ServerFeature = {
  routes: [
    route(getBalances, (ctx) => balanceSummary(ctx, ctx.caller)),
    route(getStatement, statement),
    route(getBalancesOn, balancesOnDate),
  ],
  imports: [openingBalancesImport, adjustmentsImport],
};
