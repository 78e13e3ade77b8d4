export const quotes = {
  statuses: {
    draft: 'Draft',
    sent: 'Sent',
    accepted: 'Accepted',
    declined: 'Declined',
    converted: 'Converted',
  },
  numbered: 'Quote {{number}}',
  edit: 'Edit quote',
  title: 'Title',
  specification: 'Specification',
  terms: 'Terms',
  validDays: 'Quotes are valid for',
  accept: 'Mark accepted',
  decline: 'Mark declined',
  convert: 'Convert to job',
  openJob: 'Open job',
};
