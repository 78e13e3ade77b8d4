import { officeStaff } from '@jobwren/domain/access/roles';
import { jobsTab } from './jobSteps';
import { moreTab } from './moreSteps';
import { salesTab } from './salesSteps';
import {
  restrictToRoles,
  tapButton,
  tapRow,
  tapSheetItem,
  visitScreen,
  visitSheet,
  visitTab,
  visitView,
} from './steps';

const visitAuthScreen = (routeName, open) => ({
  ...visitScreen(routeName, open),
  close: tapButton('Back to sign-in'),
});

async function startTask(app) {
  await app.tap('Start Fit switchboard');
  await app.tap('Not now');
}

const runningClock = {
  ...visitView('Running clock', [visitSheet('Switch', tapButton('Switch'))], startTask),
  close: tapButton('Clock out'),
};

export const signedOutTour = [
  { name: 'SignIn', routeName: 'SignIn', children: [] },
  visitAuthScreen('SetUp', tapButton('Set up a new business')),
  visitAuthScreen('Forgot', tapButton('Forgot password')),
  visitAuthScreen('Code', tapButton('I have a code')),
  visitAuthScreen('Server', tapRow('Server:')),
];

export const signedInTour = [
  visitTab('Dashboard', [
    visitScreen('Inbox', tapRow('Inbox')),
    visitScreen('Search', tapButton('Search'), [
      visitView('Results', [], app => app.page.getByRole('textbox').fill('finch')),
    ]),
    ...restrictToRoles(['field'], [runningClock]),
  ]),
  ...restrictToRoles(officeStaff, [salesTab]),
  jobsTab,
  visitTab('Map', [
    visitSheet('Find on the map'),
    visitView('Site card', [], tapSheetItem(tapButton('Find on the map'), 'Floodlight upgrade')),
  ]),
  moreTab,
];

export const refusedWriteTour = [
  visitScreen('Sync', tapButton('Needs attention'), [visitScreen('FixWrite', tapButton('Fix'))]),
];
