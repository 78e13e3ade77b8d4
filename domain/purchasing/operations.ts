import { deleteOrder, markOrderSent, retryOrder } from './orderDelivery';
import { orderJobMaterials, orderQuoteMaterials } from './orders';
import { supplierWrites } from './suppliers';

export const purchasingOperations = [
  ...Object.values(supplierWrites),
  orderJobMaterials,
  orderQuoteMaterials,
  retryOrder,
  markOrderSent,
  deleteOrder,
];
