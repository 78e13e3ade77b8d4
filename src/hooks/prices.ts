import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { v4 as uuid } from 'uuid';
import { supplierWrites } from '@jobwren/domain/purchasing/suppliers';
import { isComplete } from '../services/prices/editionStore';
import { searchPrices } from '../services/prices/searchPrices';
import { useIsOffice } from './business';
import { useWorkspace } from './contexts';
import { useLocal, usePerform } from './local';

export const useSuppliers = () =>
  useLocal(['suppliers'], records =>
    sortBy(records.list('suppliers'), [supplier => supplier.name.toLowerCase()]),
  );

/** The `options` and `onAdd` props of a supplier picker. */
export function useSupplierChoices() {
  const perform = usePerform();
  const addSupplier = (name: string) => perform(supplierWrites.create, { id: uuid(), name });
  return {
    options: useSuppliers().map(({ id, name }) => ({ value: id, label: name })),
    onAdd: useIsOffice() ? addSupplier : undefined,
  };
}

function useCompleteEditions() {
  const { priceEditions } = useWorkspace();
  const { subscribe } = priceEditions.changed;
  return useSyncExternalStore(subscribe, () => priceEditions.editions).filter(isComplete);
}

/** The suppliers whose current edition is not complete on this phone. */
export function usePendingSuppliers() {
  const editionIds = useCompleteEditions().map(edition => edition.editionId);
  return useSuppliers().filter(({ editionId }) => editionId && !editionIds.includes(editionId));
}

/** Reads the price lists into memory while the user starts to type. */
export function usePricePreload() {
  const { priceEditions } = useWorkspace();
  useEffect(() => {
    priceEditions.preloadPages();
  }, [priceEditions]);
}

/** A null `searchText` only preloads the lists, and has no results. */
export function usePriceSearch(searchText: string | null, supplierId?: string) {
  const { priceEditions } = useWorkspace();
  usePricePreload();
  return useQuery({
    queryKey: ['priceSearch', searchText, supplierId, useCompleteEditions()],
    queryFn: ({ signal }) =>
      searchText === null ? [] : searchPrices(priceEditions, searchText, { supplierId, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 30_000,
  });
}
