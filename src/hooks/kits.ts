import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import type { ListedPrice } from '@jobwren/domain/kits/addKit';
import { hasSupplierCode } from '@jobwren/domain/kits/pricing';
import type { Row } from '@jobwren/domain/records/collections';
import { inOrder } from '@jobwren/domain/records/order';
import type { EditionStore } from '../services/prices/editionStore';
import { searchPrices } from '../services/prices/searchPrices';
import { useWorkspace } from './contexts';
import { useLocal } from './local';
import { usePendingSuppliers, useSuppliers } from './prices';

type Line = Row<'lineItems'>;

export const useKits = () =>
  useLocal(['kits'], records =>
    sortBy(records.list('kits'), [kit => kit.name.toLowerCase()]).map(({ id, name }) => ({
      id,
      name,
      lineCount: records.list('lineItems', { parentId: id }).length,
      taskCount: records.list('kitTasks', { kitId: id }).length,
    })),
  );

export type KitSummary = ReturnType<typeof useKits>[number];

export const useHasKits = () => useLocal(['hasKits'], records => records.list('kits').length > 0);

export const useKitTasks = (kitId: string) =>
  useLocal(['kitTasks', kitId], records => inOrder(records.list('kitTasks', { kitId })));

async function findListedPrices(store: EditionStore, lines: Line[], signal: AbortSignal) {
  const prices: ListedPrice[] = [];
  for (const { id: lineId, supplierId, code } of lines.filter(hasSupplierCode)) {
    const matches = await searchPrices(store, code, { supplierId, signal });
    const item = matches.find(match => match.code === code);
    if (item?.cost) {
      prices.push({ lineId, priceItemId: item.id, cost: item.cost });
    }
  }
  return prices;
}

/** Looks `lines` up in the phone's current price lists. */
export function useListedPrices(lines: Line[]) {
  const { priceEditions } = useWorkspace();
  const suppliersWithList = useSuppliers().filter(supplier => supplier.editionId);
  const pendingSuppliers = usePendingSuppliers();
  const getLinesFrom = (suppliers: Row<'suppliers'>[]): Line[] =>
    lines
      .filter(hasSupplierCode)
      .filter(line => suppliers.some(({ id }) => id === line.supplierId));
  const pendingLines = getLinesFrom(pendingSuppliers);
  const searchedLines = getLinesFrom(suppliersWithList).filter(
    line => !pendingLines.includes(line),
  );
  const { data: prices, isPending } = useQuery({
    queryKey: ['listedPrices', searchedLines, suppliersWithList.map(({ editionId }) => editionId)],
    queryFn: ({ signal }) => findListedPrices(priceEditions, searchedLines, signal),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 30_000,
  });
  return {
    isLoading: isPending,
    prices: prices ?? [],
    /** Lines whose supplier's current price list is not on the phone. The server prices them. */
    pendingLines,
    /** Lines whose code is missing from their supplier's current price list. */
    unlistedLines: searchedLines.filter(line => prices?.every(({ lineId }) => lineId !== line.id)),
  };
}

export type PriceLookup = ReturnType<typeof useListedPrices>;
