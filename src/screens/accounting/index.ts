import type { ExportFormat, ExportKind } from '@jobwren/domain/accounting/settings';
import type { Screens } from '../../hooks/navigation';
import { ExportScreen } from './ExportScreen';
import { ExportSettingsScreen } from './ExportSettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Exports one document, or a date range if there are no parameters. */
      AccountingExport: { kind: ExportKind; id: string } | undefined;
      ExportSettings: { format: ExportFormat };
    }
  }
}

export const accountingScreens: Screens = {
  AccountingExport: ExportScreen,
  ExportSettings: ExportSettingsScreen,
};
