import { supplierWrites } from './suppliers';

export const purchasingOperations = [...Object.values(supplierWrites)];
