import { orderBy } from 'es-toolkit';
import type { Where } from '@jobwren/domain/records/source';
import { useLocal } from './local';

/** Newest first. */
export const usePurchaseOrders = (where: Where<'purchaseOrders'>) =>
  useLocal(['purchaseOrders', where], records =>
    orderBy(records.list('purchaseOrders', where), ['createdAt', 'number'], ['desc']),
  );
