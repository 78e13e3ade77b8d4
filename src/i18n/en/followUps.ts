export const followUps = {
  title: 'Follow-ups',
  menuHint: 'Chase overdue invoices and unanswered quotes',
  saved: 'Follow-ups saved',
  invoices: {
    title: 'Overdue invoices',
    enable: 'Email a payment reminder',
    hint: 'With the balance and the invoice. Stops once it is paid.',
    schedule: 'After the due date',
  },
  quotes: {
    title: 'Unanswered quotes',
    enable: 'Email a follow-up',
    hint: 'With a copy of the quote. Stops once it is answered or expires.',
    schedule: 'After the quote is sent',
  },
  dayCount_one: '1 day',
  dayCount_other: '{{count}} days',
  excludedClients: 'Clients to leave alone',
  noExcludedClients: 'None',
  timing:
    'Emails go out on your working days, from 9 am. Days that have already passed are skipped, so turning this on sends no backlog.',
};
