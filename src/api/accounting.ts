import type { ExportPlan, ExportQuery } from '@jobwren/domain/accounting/exportPlan';
import type { ExportFormat, ExportKind, ExportSettings } from '@jobwren/domain/accounting/settings';
import type { Api } from './api';

const EXPORT_TIMEOUT_SECONDS = 60;

export const fetchExportPlan = (api: Api, kind: ExportKind, query: Partial<ExportQuery>) =>
  api.request<ExportPlan>({
    path: `/exports/${kind}`,
    query,
    timeoutSeconds: EXPORT_TIMEOUT_SECONDS,
  });

export const fetchExportCsv = (api: Api, kind: ExportKind, format: ExportFormat, ids: string[]) =>
  api.request<string>({
    method: 'POST',
    path: `/exports/${kind}.csv`,
    body: { format, ids },
    asText: true,
    timeoutSeconds: EXPORT_TIMEOUT_SECONDS,
  });

export const saveExportMarks = (api: Api, kind: ExportKind, ids: string[], exported: boolean) =>
  api.request({ method: 'POST', path: `/exports/${kind}/marks`, body: { ids, exported } });

export const fetchExportSettings = (api: Api, format: ExportFormat) =>
  api.request<ExportSettings>({ path: `/exports/settings/${format}` });

export const saveExportSettings = (api: Api, format: ExportFormat, settings: ExportSettings) =>
  api.request({ method: 'PATCH', path: `/exports/settings/${format}`, body: settings });
