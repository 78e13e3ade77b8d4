import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

export const leadStages = ['new', 'contacted', 'quoted', 'won', 'lost'] as const;
export type LeadStage = (typeof leadStages)[number];
export const isOpenStage = (stage: LeadStage) => stage !== 'won' && stage !== 'lost';

const contact = { phone: field.text(40), email: field.emailOrEmpty, address: field.text(500) };

export const accounts = collection({
  path: '/accounts',
  fixed: {},
  editable: { name: field.requiredText(), ...contact },
  managed: { clientId: field.optional(field.id) },
});

export const leads = collection({
  path: '/leads',
  // Given for new work from an existing client. Otherwise conversion sets it.
  fixed: { clientId: field.optional(field.id) },
  editable: {
    title: field.requiredText(),
    accountId: field.optional(field.id),
    contactName: field.text(),
    ...contact,
    stage: z.enum(leadStages).default('new'),
    manualValue: field.optional(field.money),
    reminderAt: field.optional(field.instant),
    ...field.pin,
    ownerId: field.id,
    sharedWith: field.ids(),
  },
  managed: { value: field.storedTotal },
});

export const clients = collection({
  path: '/clients',
  fixed: {},
  editable: { name: field.requiredText(), contactName: field.text(), ...contact, ...field.pin },
  managed: { fromLeadId: field.optional(field.id), fromAccountId: field.optional(field.id) },
});

export const sites = collection({
  path: '/sites',
  fixed: { clientId: field.id },
  editable: {
    name: field.text(),
    address: field.requiredText(500),
    accessNotes: field.text(2000),
    ...field.pin,
  },
  managed: {},
});

export const reminders = collection({
  path: '/reminders',
  fixed: {},
  editable: {},
  managed: {
    leadId: field.id,
    userId: field.id,
    at: field.instant,
    sentApp: field.flag(),
    sentEmail: field.flag(),
  },
});
