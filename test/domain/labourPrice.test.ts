import { expect, test } from 'vitest';
import { getUsualLabourPrice } from '@jobwren/domain/lines/labourPrice';

const buildUser = (costRate, chargeRate, active = true) => ({ costRate, chargeRate, active });

test('labour starts at the most common charge rate and its average cost', () => {
  const staff = [
    buildUser('70.00', '140.00'),
    buildUser('45.00', '100.00'),
    buildUser('55.00', '100.00'),
  ];
  expect(getUsualLabourPrice(staff)).toEqual({ cost: '50.00', marginPct: '100', sell: '100.00' });
});

test('deactivated staff and staff with no charge rate give no price', () => {
  const staff = [buildUser('45.00', '100.00', false), buildUser('35.00', '0.00')];
  expect(getUsualLabourPrice(staff)).toBeNull();
});
