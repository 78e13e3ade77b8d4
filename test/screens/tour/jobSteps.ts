import { officeStaff } from '@jobwren/domain/access/roles';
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

export const TOURED_JOB_TITLE = 'Café fit-out wiring';

const tapJobAction = label => tapSheetItem(tapButton('Job actions'), label);

const sharedSteps = [
  visitScreen('JobBudget', tapRow('Hours')),
  visitScreen('Gantt', tapButton('Gantt')),
  visitScreen('JobHistory', tapButton('History')),
  visitScreen('Task', tapRow('Fit switchboard')),
  visitView('Work', [
    visitScreen('WorkRecord', tapRow('Rough-in')),
    visitScreen('WorkForm', tapButton('Record work')),
    visitScreen('Signature', tapButton('Get signature')),
  ]),
  visitView('Materials', [
    visitSheet('Twin and earth cable'),
    visitScreen('LineForm', tapButton('Add material')),
  ]),
  visitView('Files', [
    visitScreen('File', tapRow('Details of Circuit schedule')),
    visitScreen('Photos', tapRow('Show all'), [
      visitScreen('File', tapRow('Counter outlet'), [visitScreen('FileForm', tapButton('Edit'))]),
    ]),
  ]),
];

const officeSteps = [
  visitSheet('Assign Fit switchboard'),
  visitScreen('TaskForm', tapButton('Add task')),
  visitScreen('StatusUpdate', tapButton('Update client')),
  visitSheet('Job actions'),
  visitScreen('NewVariation', tapJobAction('Add variation')),
  visitScreen('SaveKit', tapJobAction('Save as kit')),
  visitScreen('JobForm', tapJobAction('Edit job')),
  visitScreen('JobLocation', tapJobAction('Location and alert radius')),
];

export const jobsTab = visitTab('Jobs', [
  ...restrictToRoles(officeStaff, [visitScreen('NewJob', tapButton('Add job'))]),
  visitScreen('Job', tapSearchResult('Search jobs', TOURED_JOB_TITLE), [
    ...restrictToRoles(officeStaff, officeSteps),
    ...sharedSteps,
    ...restrictToRoles(officeStaff, [
      visitView('Orders', [visitScreen('NewPurchaseOrder', tapRow('Order materials'))]),
      visitView('Invoices', [
        visitScreen('NewInvoice', tapButton('Add invoice'), [visitView('Deposit')]),
      ]),
    ]),
  ]),
]);
