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
      TaskForm: { id?: string; jobId?: string; quoteId?: string };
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
