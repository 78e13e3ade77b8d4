export const purchasing = {
  supplierHasOrders: 'This supplier has purchase orders, so it cannot be deleted.',
  editionReplaced: 'This price list has been replaced by a newer one.',
};
