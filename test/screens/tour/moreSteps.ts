import { adminOnly, officeStaff } from '@jobwren/domain/access/roles';
import { getReportRoles, reportNames } from '@jobwren/domain/reports/definitions';
import { say } from '@jobwren/domain/text/say';
import {
  restrictToRoles,
  tapButton,
  tapRow,
  tapSearchResult,
  tapSheetItem,
  visitScreen,
  visitSheet,
  visitTab,
  visitView,
} from './steps';

const openBooking = tapRow('Fit switchboard');
const tapInvoiceAction = label => tapSheetItem(tapButton('Invoice actions'), label);
const visitReport = name => ({
  ...visitScreen('Report', app =>
    app.page
      .getByText(say(`reports.titles.${name}`), { exact: true })
      .last()
      .click(),
  ),
  name,
  roles: getReportRoles(name),
});

const calendar = visitScreen('Calendar', tapRow('Calendar'), [
  visitSheet('Booking', openBooking),
  ...restrictToRoles(officeStaff, [
    visitScreen('Reschedule', tapSheetItem(openBooking, 'Move or reassign')),
    visitView('Week'),
  ]),
  ...restrictToRoles(['field'], [visitView('Day')]),
]);

const timesheets = visitScreen('Timesheets', tapRow('Timesheets'), [
  ...restrictToRoles(adminOnly, [visitScreen('PayrollExport', tapButton('Export for payroll'))]),
  ...restrictToRoles(officeStaff, [
    visitScreen('TimeReview', tapButton('Review')),
    visitScreen('Timesheet', tapRow('Tom Okafor'), [
      visitScreen('TimeChanges', tapButton('Time changes')),
      ...restrictToRoles(adminOnly, [visitScreen('TimeEntryForm', tapButton('Add shift'))]),
    ]),
  ]),
]);

const officeSteps = [
  visitScreen('Repeats', tapRow('Repeat jobs'), [
    visitScreen('Repeat', tapRow('Building site test and tag'), [
      visitScreen('RepeatForm', tapButton('Edit repeat')),
    ]),
  ]),
  visitScreen('Invoices', tapRow('Invoices'), [
    visitSheet('Add invoice'),
    visitScreen('Invoice', tapSearchResult('Search invoices', 'Quayside Strata'), [
      visitSheet('Invoice actions'),
      visitScreen('InvoiceForm', tapButton('Edit')),
      visitScreen('SendInvoice', tapInvoiceAction('Email invoice')),
      visitScreen('PaymentForm', tapButton('Part payment')),
      visitScreen('CreditNote', tapInvoiceAction('Add credit note')),
    ]),
  ]),
  visitScreen('Unbilled', tapRow('Not yet billed')),
  visitScreen('Reports', tapRow('Reports'), reportNames.map(visitReport)),
  visitScreen('AccountingExport', tapRow('Accounting export'), [
    visitView('Xero', [visitScreen('ExportSettings', tapButton('Settings'))]),
  ]),
  visitScreen('PurchaseOrders', tapRow('Purchase orders'), [
    visitScreen('PurchaseOrder', tapRow('Copperline Wholesale')),
  ]),
  visitScreen('Kits', tapRow('Kits'), [
    visitSheet('Add kit'),
    visitScreen('Kit', tapRow('Double power point'), [
      visitScreen('KitTaskForm', tapButton('Add task')),
    ]),
  ]),
  visitScreen('PriceLists', tapRow('Price lists'), [
    visitScreen('Supplier', tapRow('Copperline Wholesale'), [
      visitScreen('SupplierForm', tapButton('Edit supplier')),
      visitScreen('PriceImport', tapButton('Import price list')),
    ]),
  ]),
];

const adminSteps = [
  visitScreen('Staff', tapRow('Staff'), [
    visitScreen('StaffMember', tapRow('Tom Okafor')),
    visitScreen('Invite', tapButton('Invite')),
  ]),
  visitScreen('Business', tapRow('Business settings')),
  visitScreen('FollowUps', tapRow('Follow-ups')),
  visitScreen('WorkingHours', tapRow('Working hours')),
  visitScreen('BusinessData', tapRow('Your data'), [
    visitScreen('DeleteBusiness', tapButton('Delete business')),
  ]),
];

export const moreTab = visitTab('More', [
  calendar,
  timesheets,
  ...restrictToRoles(officeStaff, officeSteps),
  ...restrictToRoles(adminOnly, adminSteps),
  visitScreen('LocationSharing', tapRow('Location sharing')),
  visitScreen('Sync', tapRow('Sync')),
  { ...visitSheet('Sign out'), close: tapButton('Cancel') },
]);
