import type { Screens } from '../../hooks/navigation';
import { CalendarScreen } from './calendar/CalendarScreen';
import { GanttScreen } from './gantt/GanttScreen';
import { RescheduleScreen } from './RescheduleScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: { day?: string } | undefined;
      Gantt: { jobId: string };
      Reschedule: { id: string; start: string; end: string };
      WorkingHours: undefined;
    }
  }
}

export const scheduleScreens: Screens = {
  Calendar: CalendarScreen,
  Gantt: GanttScreen,
  Reschedule: RescheduleScreen,
  WorkingHours: WorkingHoursScreen,
};
