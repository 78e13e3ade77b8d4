export const reports = {
  title: 'Reports',
  menuHint: 'Sales, profit, clients and staff',
  sections: { sales: 'Sales', money: 'Jobs and clients', staff: 'People' },
  exportCsv: 'Export CSV',
  methodTitle: 'How it is counted',
  total: 'Total',
  failed: 'This report could not be loaded',
  notCached: 'Connect to open this report. After that, it also opens offline.',
  offline: 'Offline. Showing {{from}} to {{to}}, as of {{time}}. Other dates need a connection.',
  unsent: 'Your unsent changes are not counted yet.',
  emptyHint: 'Choose other dates above.',
  truncated:
    'The first {{shownCount}} of {{rowCount}} rows. The totals and the CSV cover them all.',
  periods: { day: 'By day', week: 'By week', month: 'By month', year: 'By year' },
  leads: {
    hint: 'How many came in, and how many you won',
    chart: 'Leads added and won',
    table: 'Leads, newest first',
    empty: 'No leads were added in these dates',
    method:
      'Leads added in these dates, at the stage they are in now. Values include tax. The win rate is leads won out of those won or lost.',
  },
  pipeline: {
    hint: 'What your open leads are worth',
    chart: 'Value by stage',
    table: 'Open leads, largest first',
    empty: 'No open leads',
    method:
      'Every lead that is open now and was added by the last date. A lead is worth its quotes that are not declined, with tax, or else the value typed for it.',
  },
  'profit-and-loss': {
    hint: 'Invoices less labour and materials',
    chart: 'Invoiced and cost',
    table: 'Profit by job',
    empty: 'No invoices or costs in these dates',
    method:
      'Invoices less credit notes, by issue date and before tax. Drafts and void invoices are left out. Labour counts on the day worked, at that day’s cost rate, and materials on the day ordered or used. Overheads are not included.',
  },
  'quote-vs-actual': {
    hint: 'What you quoted, invoiced and spent',
    chart: 'Largest quotes',
    table: 'Quoted jobs',
    empty: 'No quoted jobs in these dates',
    method:
      'Quoted jobs that were created or invoiced in these dates. The figures cover the whole job so far, before tax, as on the job itself. Variations are further quotes accepted for the job. Profit is invoiced less actual cost.',
  },
  clients: {
    hint: 'Work, invoices and payments by client',
    chart: 'Largest clients',
    table: 'Clients',
    empty: 'No client activity in these dates',
    method:
      'Jobs worked on, invoiced or paid in these dates, and any with money owing now. Invoiced is before tax, less credit notes. Received and owing include tax.',
  },
  staff: {
    hint: 'Each person’s hours and what they are worth',
    chart: 'Most hours on jobs',
    table: 'People',
    empty: 'No time was recorded in these dates',
    method:
      'Job hours are clocked time, plus work records that the clock does not cover, as on each job. Other hours were clocked on no job. Charge-out is job hours at each person’s charge rate, before tax. For pay, use the time clock report.',
  },
  'time-clock': {
    hint: 'Start, finish and hours for each day',
    chart: 'Hours on the clock',
    table: 'Days, newest first',
    empty: 'Nobody clocked in on these dates',
    method:
      'Each day is rounded once, as on the timesheet and the payroll file. A shift belongs to the day it began. Running clocks and overlaps that await review are left out. Hours are decimal: 7.5 is 7 h 30 min.',
  },
  'staff-jobs': {
    hint: 'Who worked on which job, and for how long',
    chart: 'Jobs with the most hours',
    table: 'Hours by person and job',
    empty: 'Nobody worked on a job in these dates',
    method:
      'Clocked time on each job, plus work records that the same person’s clock does not cover, so nothing counts twice. Charge-out is those hours at their charge rate, before tax.',
  },
};
