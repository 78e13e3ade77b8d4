export const quotes = {
  accept: 'Accept quote',
  decline: 'Decline quote',
  convert: 'Convert quote to job',
  needsRecipient: 'Choose a client or a lead.',
  alreadyConverted: 'This quote has already been converted to a job.',
  notAccepted: 'Mark the quote as accepted before converting it.',
  accepted: 'Quote {{number}} accepted',
  declined: 'Quote {{number}} declined',
  converted: 'Created from quote {{number}}',
  lineTooLarge: 'A line can come to at most {{limit}}.',
  lineBilled: 'This line is on an invoice. Take it off the invoice first.',
  lineOrdered: 'This line has been ordered, so it cannot be deleted.',
};
