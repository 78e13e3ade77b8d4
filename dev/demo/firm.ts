// The demo business. The firm, its people and its clients are all made up.
import { mapValues } from 'es-toolkit';
import type { Row } from '@jobwren/domain/records/collections';
import { addDays, dayOf, instantAt } from '@jobwren/domain/time/zone';
import { issueCode } from '../../server/auth/codes';
import type { Services } from '../../server/services';
import { enter, type Person } from '../caller';

export const DEMO_PASSWORD = 'jobwren-demo';
const TIME_ZONE = 'Australia/Sydney';

export const demoStaff = {
  admin: {
    name: 'Morgan Hale',
    email: 'morgan@brightspark.example',
    role: 'admin',
    costRate: 62,
    chargeRate: 125,
  },
  office: {
    name: 'Priya Nair',
    email: 'priya@brightspark.example',
    role: 'office',
    costRate: 38,
    chargeRate: 0,
  },
  sparky: {
    name: 'Tom Okafor',
    email: 'tom@brightspark.example',
    role: 'field',
    costRate: 48,
    chargeRate: 105,
  },
  apprentice: {
    name: 'Jess Lindqvist',
    email: 'jess@brightspark.example',
    role: 'field',
    costRate: 27,
    chargeRate: 65,
  },
};

export type Firm = Record<keyof typeof demoStaff, Person>;

export interface DemoServer {
  url: string;
  services: Services;
}

/** A day, counted from today. */
export const day = (fromToday: number) =>
  addDays(dayOf(new Date().toISOString(), TIME_ZONE), fromToday);
export const at = (fromToday: number, time: string) => instantAt(day(fromToday), time, TIME_ZONE);

export async function foundFirm({ url, services }: DemoServer): Promise<Firm> {
  const { name, email, costRate, chargeRate } = demoStaff.admin;
  const admin = await enter(url, '/auth/signup', {
    name,
    email,
    password: DEMO_PASSWORD,
    business: {
      name: 'Brightspark Electrical (demo)',
      email: 'office@brightspark.example',
      phone: '02 5550 0142',
      address: '8 Fuse Lane\nMarrickville NSW 2204',
      taxLabel: 'GST',
      taxRate: 10,
      taxNumber: '00 000 000 000',
      currency: 'AUD',
      defaultMargin: 25,
      timeZone: TIME_ZONE,
      bankDetails: 'Brightspark Electrical\nBSB 000-000, account 0000 0000',
      quoteTerms: 'Prices hold for 30 days. Making good plaster and paint is not included.',
    },
  });
  await admin.patch(`/staff/${admin.id}`, { costRate, chargeRate });

  const firm: Firm = mapValues(demoStaff, () => admin);
  for (const member of ['office', 'sparky', 'apprentice'] as const) {
    const user = await admin.post<Row<'users'>>('/staff/invite', demoStaff[member]);
    const code = await issueCode(services.db, services.settings.JWT_SECRET, user, '1 minute');
    firm[member] = await enter(url, '/auth/redeem', {
      email: user.email,
      code,
      password: DEMO_PASSWORD,
    });
  }
  return firm;
}
