import type { Row } from '@jobwren/domain/records/collections';
import { sortByText } from '../utils/sort';
import { useLocal } from './local';

export const useClients = () =>
  useLocal(['clientsByName'], records => sortByText(records.list('clients'), ({ name }) => name));

export const useAccounts = () =>
  useLocal(['accountsByName'], records => sortByText(records.list('accounts'), ({ name }) => name));

export const getSiteTitle = (site: Row<'sites'>) => site.name || site.address;

export const useSites = (clientId: string) =>
  useLocal(['sitesByName', clientId], records =>
    sortByText(records.list('sites', { clientId }), getSiteTitle),
  );
