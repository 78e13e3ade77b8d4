// Who may call each route, from the table "Who sees what" in docs/guarantees.md. These files never
// import the roles that the routes declare.
import { businessExpectations } from './business';
import { jobExpectations } from './jobs';
import { moneyExpectations } from './money';
import { quoteExpectations } from './quotes';
import { salesExpectations } from './sales';

export const expectations = {
  ...businessExpectations,
  ...salesExpectations,
  ...quoteExpectations,
  ...jobExpectations,
  ...moneyExpectations,
};
