export const acceptance = {
  answers: {
    accepted: 'Accepted online by {{name}} for {{total}}, on {{date}} at {{time}}.',
    declined: 'Declined online on {{date}} at {{time}}.',
    reason: 'Reason: “{{reason}}”',
  },
  titles: {
    accepted: '{{client}} accepted quote {{number}}',
    declined: '{{client}} declined quote {{number}}',
  },
  mail: {
    howToAnswer: 'You can accept or decline it online. To ask anything, just reply to this email.',
    linkLabel: 'View and answer the quote',
    officeHint: 'Open Jobwren to take the next step.',
  },
  page: {
    title: '{{title}} {{number}}',
    download: 'Download PDF',
    jumpToAnswer: 'Accept or decline',
    acceptTitle: 'Ready to go ahead?',
    acceptText: 'Type your name to accept this quote for {{total}}, on the terms above.',
    name: 'Your full name',
    nameRequired: 'Type your name to accept.',
    accept: 'Accept quote',
    showDecline: 'Not going ahead?',
    reason: 'Would you tell us why? (optional)',
    decline: 'Decline quote',
    questions: 'Questions? Contact {{business}}',
    accepted: { title: 'Quote accepted', text: 'Thank you. {{business}} will be in touch.' },
    declined: {
      title: 'Quote declined',
      text: 'Thank you for letting us know. If you change your mind, contact {{business}}.',
    },
    changed: {
      title: 'This quote has changed',
      text: 'Below is the earlier version, which can no longer be accepted. Use the link in the latest email from {{business}}, or ask for the current quote.',
    },
    expired: {
      title: 'This quote has expired',
      text: 'If you would still like to go ahead, ask {{business}} to renew it.',
    },
    notFound: {
      title: 'This link no longer works',
      text: 'It may have expired, or the quote may have been withdrawn. Reply to the email that it came in to ask for a new one.',
    },
    rateLimited: {
      title: 'Too many downloads',
      text: 'Try again in a minute. The PDF is also attached to the email.',
    },
  },
};
