import type { Screens } from '../../hooks/navigation';
import { JobBudgetScreen } from './JobBudgetScreen';
import { JobFormScreen } from './JobFormScreen';
import { JobHistoryScreen } from './JobHistoryScreen';
import { JobLocationScreen } from './JobLocationScreen';
import { JobScreen } from './JobScreen';
import type { JobTab } from './JobTabBar';
import { NewJobScreen } from './NewJobScreen';
import { StatusUpdateScreen } from './StatusUpdateScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';
import { WorkFormScreen } from './WorkFormScreen';
import { WorkRecordScreen } from './WorkRecordScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Job: { id: string; tab?: JobTab };
      NewJob: { clientId?: string };
      JobForm: { id: string };
      JobLocation: { id: string };
      JobBudget: { id: string };
      JobHistory: { id: string };
      /** `failedMailId` prefills the form from an update that could not be sent. */
      StatusUpdate: { jobId: string; failedMailId?: string };
      Task: { id: string };
      /** Without `jobId` or `quoteId` a new task is an event. `start`, `end` and `assigneeIds` prefill it. */
      TaskForm: {
        id?: string;
        jobId?: string;
        quoteId?: string;
        start?: string;
        end?: string;
        assigneeIds?: string[];
      };
      WorkRecord: { id: string };
      WorkForm: { id?: string; jobId: string; taskId?: string };
    }
  }
}

export const jobScreens: Screens = {
  Job: JobScreen,
  NewJob: NewJobScreen,
  JobForm: JobFormScreen,
  JobLocation: JobLocationScreen,
  JobBudget: JobBudgetScreen,
  JobHistory: JobHistoryScreen,
  StatusUpdate: StatusUpdateScreen,
  Task: TaskScreen,
  TaskForm: TaskFormScreen,
  WorkRecord: WorkRecordScreen,
  WorkForm: WorkFormScreen,
};
