export const more = {
  sync: 'Sync',
  syncHint: 'Unsent changes, and any that need attention',
  allSent: 'Everything is sent',
  allSentHint: 'All that you saved on this phone has reached the server.',
  waiting: 'Waiting to send',
  offlineHint:
    'You are offline. Keep working: changes are saved on this phone and sent when the signal returns.',
  syncNow: 'Sync now',
  refusedFlash: 'A change was not accepted. {{detail}}',
  held_one: '1 later change waits for this: {{titles}}',
  held_other: '{{count}} later changes wait for this: {{titles}}',
  fix: 'Fix',
  fixTitle: 'Fix and retry',
  fields: {
    to: 'Send to',
    qty: 'Quantity',
    cost: 'Unit cost',
    sell: 'Sell price',
    marginPct: 'Margin on cost',
    estHours: 'Estimated hours',
    manualValue: 'Estimated value',
  },
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardText: 'It will never be sent. Changes that waited for it stay here, to retry or discard.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText: 'You need a connection to sign in again.',
  signOutUnsent_one:
    '1 change has not reached the server. It stays on this phone, and is sent only when you sign in here again.',
  signOutUnsent_other:
    '{{count}} changes have not reached the server. They stay on this phone, and are sent only when you sign in here again.',
};
