import { z } from 'zod';
import { roles } from '../access/roles';
import * as field from '../core/fields';
import { followUpFields } from '../followUps/fields';
import { collection } from '../records/collection';
import { workingHoursFields } from '../schedule/workingHours';
import { say } from '../text/say';
import { isTimeZone } from '../time/zone';

const nextNumber = field.whole(1, 99_999_999).default(1);
const prefix = (initial: string) => field.text(10).unwrap().default(initial);

export const business = collection({
  path: '/business',
  fixed: {},
  editable: {
    name: field.requiredText(),
    email: field.emailOrEmpty,
    phone: field.text(40),
    address: field.text(500),
    taxLabel: field.requiredText(20).default('GST'),
    taxRate: field.taxPercent.default('0'),
    taxNumber: field.text(40),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, say('auth.currency'))
      .default('AUD'),
    locale: z
      .string()
      .trim()
      .regex(/^[a-z]{2}(-[A-Z]{2})?$/, say('auth.locale'))
      .default('en-AU'),
    timeZone: z.string().max(100).refine(isTimeZone, say('auth.timeZone')).default('UTC'),
    defaultMargin: field.marginPercent.default('0'),
    timeInterval: field.whole(1, 60).default(15),
    ...workingHoursFields,
    clientAlertRadius: field.whole(10, 50_000).default(500),
    paymentDays: field.whole(0, 365).default(14),
    bankDetails: field.text(1000),
    quoteTerms: field.text(field.LONG_TEXT),
    quoteValidDays: field.whole(1, 365).default(30),
    ...followUpFields,
    quotePrefix: prefix('Q-'),
    nextQuoteNumber: nextNumber,
    jobPrefix: prefix('J-'),
    nextJobNumber: nextNumber,
    orderPrefix: prefix('PO-'),
    nextOrderNumber: nextNumber,
    invoicePrefix: prefix('INV-'),
    nextInvoiceNumber: nextNumber,
    creditPrefix: prefix('CN-'),
    nextCreditNumber: nextNumber,
  },
  managed: {},
});

export const users = collection({
  path: '/staff',
  fixed: { email: field.email },
  editable: {
    name: field.requiredText(),
    role: z.enum(roles).default('field'),
    costRate: field.money.default('0.00'),
    chargeRate: field.money.default('0.00'),
    active: field.flag(true),
  },
  managed: {
    /** Null while the invitation is open. */
    joinedAt: field.optional(field.instant),
    /** The version at which what this user may see last changed. Older copies are replaced. */
    scopeVersion: field.counter,
  },
});
