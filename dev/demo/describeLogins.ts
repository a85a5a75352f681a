import { PASSWORD } from '../provider/password';

export const describeLogins = () => `Company identifier: nordvik     Password: ${PASSWORD}
  anna@nordvik.example    reports by day
  bo@nordvik.example      reports by period
  cia@nordvik.example     reports discrepancies
  rolf@nordvik.example    works rostered shifts
  maria@nordvik.example   their manager
  olof@nordvik.example    Maria's manager

Company identifier: harbour, a second organisation
  amelia@harbour.example, and her manager margaret@harbour.example

`;
