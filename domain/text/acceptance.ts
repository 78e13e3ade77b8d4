export const acceptance = {
  answers: {
    accepted: 'Accepted online by {{name}} for {{total}}, on {{date}} at {{time}}.',
    declined: 'Declined online on {{date}} at {{time}}.',
    reason: 'Reason: “{{reason}}”',
  },
  titles: {
    accepted: '{{client}} accepted {{noun}} {{number}}',
    declined: '{{client}} declined {{noun}} {{number}}',
  },
  mail: {
    howToAnswer: 'You can accept or decline it online. To ask anything, just reply to this email.',
    linkLabel: 'View and answer the {{noun}}',
    officeHint: 'Open Jobwren to take the next step.',
  },
  page: {
    title: '{{title}} {{number}}',
    download: 'Download PDF',
    jumpToAnswer: 'Accept or decline',
    acceptTitle: 'Ready to go ahead?',
    acceptText: 'Type your name to accept this {{noun}} for {{total}}, on the terms above.',
    name: 'Your full name',
    nameRequired: 'Type your name to accept.',
    accept: 'Accept {{noun}}',
    showDecline: 'Not going ahead?',
    reason: 'Would you tell us why? (optional)',
    decline: 'Decline {{noun}}',
    questions: 'Questions? Contact {{business}}',
    accepted: { title: '{{title}} accepted', text: 'Thank you. {{business}} will be in touch.' },
    declined: {
      title: '{{title}} declined',
      text: 'Thank you for letting us know. If you change your mind, contact {{business}}.',
    },
    changed: {
      title: 'This {{noun}} has changed',
      text: 'Below is the earlier version, which can no longer be accepted. Use the link in the latest email from {{business}}, or ask for the current {{noun}}.',
    },
    expired: {
      title: 'This {{noun}} has expired',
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
