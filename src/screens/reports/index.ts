import type { ReportName } from '@jobwren/domain/reports/definitions';
import type { Screens } from '../../hooks/navigation';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      Report: { name: ReportName };
    }
  }
}

export const reportScreens: Screens = { Reports: ReportsScreen, Report: ReportScreen };
