export const repeats = {
  pause: 'Pause repeat',
  resume: 'Resume repeat',
  stop: 'Stop repeating',
  copyJob: 'Copy a job for future repeats',
  alreadyRepeats: 'This job already repeats.',
  stopped: 'This repeat was stopped. Set up a new one from any of its jobs.',
  dateInPast: 'Choose today or a later day.',
  endBeforeNext: 'Choose a day on or after the next visit.',
  jobOfOtherClient: 'Choose a job of the same client.',
  created: 'Made as a repeat job for {{date}}',
  notice: 'Repeat job booked: {{title}}',
};
