export const location = {
  tagClockIn: 'Add the position to a clock-in',
  notClockedIn: 'A position is taken only while you are clocked in.',
  alertSubject: '{{worker}} from {{business}} is nearly there',
  alertBody: '{{worker}} is close by for “{{job}}”, and should be with you shortly.',
  alertTasks: 'Planned for today:\n{{tasks}}',
  alertSent: 'Emailed {{to}} that {{worker}} was nearly there',
  alertFailed: 'Could not email {{to}} that {{worker}} was nearly there',
};
