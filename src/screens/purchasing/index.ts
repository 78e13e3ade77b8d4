import type { Screens } from '../../hooks/navigation';
import { NewPurchaseOrderScreen } from './NewPurchaseOrderScreen';
import { PriceListsScreen } from './PriceListsScreen';
import { PurchaseOrderScreen } from './PurchaseOrderScreen';
import { PurchaseOrdersScreen } from './PurchaseOrdersScreen';
import { SupplierFormScreen } from './SupplierFormScreen';
import { SupplierScreen } from './SupplierScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PriceLists: undefined;
      Supplier: { id: string };
      SupplierForm: { id?: string; canDelete?: boolean };
      PurchaseOrders: undefined;
      PurchaseOrder: { id: string };
      NewPurchaseOrder: { jobId: string } | { quoteId: string };
    }
  }
}

export const purchasingScreens: Screens = {
  PriceLists: PriceListsScreen,
  Supplier: SupplierScreen,
  SupplierForm: SupplierFormScreen,
  PurchaseOrders: PurchaseOrdersScreen,
  PurchaseOrder: PurchaseOrderScreen,
  NewPurchaseOrder: NewPurchaseOrderScreen,
};
