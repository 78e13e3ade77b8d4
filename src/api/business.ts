import type { FileDirectory } from '../device/files';
import type { Api } from './api';
import { downloadToDirectory } from './download';

export const downloadBusinessExport = (
  api: Api,
  directory: FileDirectory,
  fileName: string,
  includeFiles: boolean,
) =>
  downloadToDirectory(api, directory, {
    path: `/exports/business.zip?includeFiles=${includeFiles}`,
    fileName,
  });

export const deleteBusiness = (api: Api, body: { password: string }) =>
  api.request({ method: 'POST', path: '/business/delete', body, timeoutSeconds: 600 });
