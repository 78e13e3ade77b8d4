import type { Screens } from '../../hooks/navigation';
import { JobScreen } from './JobScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';
import { WorkFormScreen } from './WorkFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Job: { id: string };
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
      WorkForm: { id?: string; jobId: string; taskId?: string };
    }
  }
}

export const jobScreens: Screens = {
  Job: JobScreen,
  Task: TaskScreen,
  TaskForm: TaskFormScreen,
  WorkForm: WorkFormScreen,
};
