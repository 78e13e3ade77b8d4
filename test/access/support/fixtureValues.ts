import { createPhoto } from '../../support/files';

export const OFFICE_MARKER = 'OfficeOnly';
export const ADMIN_MARKER = 'AdminOnly';
export const COST_RATE = '43.21';
export const STROKES = 'M1 1L9 9';
export const PHOTO = await createPhoto({ width: 40, height: 30 });
