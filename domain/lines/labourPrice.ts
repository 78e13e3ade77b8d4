import { groupBy, orderBy } from 'es-toolkit';
import { cents, exact, sum } from '../money/decimal';
import { priceFromSell, type Price } from '../money/pricing';
import type { Row } from '../records/collections';

/**
 * The price that a new labour line starts with: the most common charge rate of the active `staff`,
 * and the average cost rate of those who have it. Null if nobody has a charge rate.
 */
export function getUsualLabourPrice(staff: Row<'users'>[]): Price | null {
  const chargedStaff = staff.filter(user => user.active && exact(user.chargeRate).gt(0));
  const [mostCommon] = orderBy(
    Object.entries(groupBy(chargedStaff, user => user.chargeRate)),
    [([, users]) => users.length, ([rate]) => Number(rate)],
    ['desc'],
  );
  if (!mostCommon) {
    return null;
  }
  const [chargeRate, users] = mostCommon;
  const averageCost = sum(users.map(user => user.costRate)).div(users.length);
  return priceFromSell(cents(averageCost), chargeRate);
}
