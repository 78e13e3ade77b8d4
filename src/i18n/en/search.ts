export const search = {
  label: 'Name, number, phone or address',
  intro: 'Find a client, job, lead, quote or invoice',
  introField: 'Find one of your jobs',
  introHint: 'Part of a name, number or street is enough. Type a phone number any way you like.',
  loadingOlder: 'Looking through older records…',
  noMatchesHint: 'Check the spelling, or try fewer words.',
  kinds: {
    clients: 'Clients',
    jobs: 'Jobs',
    leads: 'Leads',
    quotes: 'Quotes',
    invoices: 'Invoices',
  },
  showAll: {
    clients: 'More clients',
    jobs: 'More jobs',
    leads: 'More leads',
    quotes: 'More quotes',
    invoices: 'More invoices',
  },
};
