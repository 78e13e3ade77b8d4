import type { Screens } from '../../hooks/navigation';
import { PayrollExportScreen } from './PayrollExportScreen';
import { TimeChangesScreen } from './TimeChangesScreen';
import { TimeEntryFormScreen } from './TimeEntryFormScreen';
import { TimeReviewScreen } from './TimeReviewScreen';
import { TimesheetScreen } from './TimesheetScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Timesheets: { day?: string } | undefined;
      Timesheet: { userId: string; day: string };
      TimeEntryForm: { id?: string; userId: string; day: string };
      TimeChanges: { userId: string };
      TimeReview: undefined;
      PayrollExport: { day: string };
    }
  }
}

export const timesheetScreens: Screens = {
  Timesheets: TimesheetsScreen,
  Timesheet: TimesheetScreen,
  TimeEntryForm: TimeEntryFormScreen,
  TimeChanges: TimeChangesScreen,
  TimeReview: TimeReviewScreen,
  PayrollExport: PayrollExportScreen,
};
