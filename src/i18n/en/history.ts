export const history = {
  title: 'History',
  empty: 'Nothing has been noted yet.',
  add: { note: 'Add note', call: 'Log call' },
  prompts: { note: 'Note', call: 'What was said?' },
  kinds: {
    note: 'Note',
    call: 'Call',
    stage: 'Stage',
    quote: 'Quote',
    order: 'Purchase order',
    invoice: 'Invoice',
    status: 'Update',
    conflict: 'Sync conflict',
  },
};
