export const schedule = {
  reschedule: 'Move booking',
  restore: 'Undo move',
  startsTooEarly: '“{{name}}” has to wait for “{{predecessor}}”, which ends {{end}}.',
  wallTime: 'Enter a time as HH:mm, such as 07:30.',
  noWorkingDays: 'Choose at least one day.',
  workdayTooShort: 'The working day must end after it starts.',
};
