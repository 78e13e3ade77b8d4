export const followUps = {
  quote: {
    subject: 'Following up on {{noun}} {{number}} from {{business}}',
    body: 'We sent you our {{noun}} {{number}} for {{total}} on {{date}}, and wondered whether you would like to go ahead. A copy is attached.',
    history: 'Follow-up on quote {{number}} emailed automatically to {{to}}',
    changed: 'The quote was changed before its follow-up went out.',
  },
  invoice: {
    subject: 'Reminder: {{name}} from {{business}}',
    body: 'This is a friendly reminder that invoice {{number}} was due on {{due}}, and {{balance}} is still to pay. A copy is attached.',
    howToPay: 'How to pay:\n{{bankDetails}}',
    closing:
      'If you have just paid, thank you, and please ignore this. To ask anything, just reply to this email.',
    history: '{{name}}: overdue reminder emailed automatically to {{to}}',
  },
};
