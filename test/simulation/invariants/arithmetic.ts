// Integer arithmetic for the expected totals. It shares no code with the product's decimals.

const SCALE = 1_000_000n;

/** Parses a decimal string into millionths. */
function toMillionths(decimal) {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(6, '0'));
}

/** Divides, rounding half away from zero. */
function divideRounded(dividend, divisor) {
  const sign = dividend < 0n ? -1n : 1n;
  return Number((sign * (2n * sign * dividend + divisor)) / (2n * divisor));
}

export const toCents = decimal => divideRounded(toMillionths(decimal) * 100n, SCALE);

export const formatCents = cents => (cents / 100).toFixed(2);

export const multiplyToCents = (quantity, unitPrice) =>
  divideRounded(toMillionths(quantity) * toMillionths(unitPrice) * 100n, SCALE * SCALE);

export const getTaxCents = (netCents, percent) =>
  divideRounded(BigInt(netCents) * toMillionths(percent), 100n * SCALE);

export const getLabourCents = (minutes, hourlyRate) =>
  divideRounded(BigInt(minutes * toCents(hourlyRate)), 60n);
