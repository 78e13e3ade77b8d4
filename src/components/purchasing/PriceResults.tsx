import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import type { PriceSearchResult } from '@jobwren/domain/purchasing/priceItems';
import { useFormats, useIsOffice } from '../../hooks/business';
import { explain } from '../../hooks/feedback';
import { usePendingSuppliers, usePriceSearch, useSuppliers } from '../../hooks/prices';
import { useStagedRows } from '../../hooks/stagedRows';
import { useSyncState } from '../../hooks/sync';
import { MAX_SEARCH_RESULTS } from '../../services/prices/searchPrices';
import { Banner, Blank, ItemRow, Section, Stack, Txt, Waiting } from '../common';

const INITIAL_ROW_COUNT = 9;

interface PriceResultsProps {
  searchText: string;
  /** Limits the search to one supplier. */
  supplierId?: string;
  onSelect?(item: PriceSearchResult): void;
}

export function PriceResults({ searchText, supplierId, onSelect }: PriceResultsProps) {
  const { t } = useTranslation();
  const { unitPrice } = useFormats();
  const { online } = useSyncState();
  const isOffice = useIsOffice();
  const suppliers = useSuppliers();
  const pendingNames = usePendingSuppliers()
    .filter(supplier => !supplierId || supplier.id === supplierId)
    .map(supplier => supplier.name)
    .join(', ');
  const { data: items, error, refetch } = usePriceSearch(searchText, supplierId);
  const stagedItems = useStagedRows(items ?? [], INITIAL_ROW_COUNT, items);

  const formatCost = (cost: string, unit: string) =>
    unit ? t('purchasing.search.costPerUnit', { cost: unitPrice(cost), unit }) : unitPrice(cost);

  if (!suppliers.some(supplier => supplier.editionId)) {
    const hint = t(isOffice ? 'purchasing.search.noListsHint' : 'purchasing.search.askOffice');
    return <Blank icon={Tags} title={t('purchasing.search.noLists')} hint={hint} />;
  }
  if (error) {
    const action = { label: t('common.tryAgain'), onPress: refetch };
    return <Banner tone="danger" text={explain(error)} action={action} />;
  }
  if (!items) {
    return <Waiting />;
  }
  return (
    <Stack>
      {!!pendingNames && (
        <Banner
          tone={online ? 'info' : 'warning'}
          text={t(online ? 'purchasing.search.downloading' : 'purchasing.search.notDownloaded', {
            names: pendingNames,
          })}
        />
      )}
      {items.length > 0 && (
        <Section>
          {/* Keyed by index, so that each keystroke updates the rows instead of remounting them. */}
          {stagedItems.map((item, index) => (
            <ItemRow
              key={index}
              title={item.description}
              meta={[
                item.code,
                !supplierId && suppliers.find(({ id }) => id === item.supplierId)?.name,
                item.cost === null && item.unit,
              ]}
              value={item.cost !== null && formatCost(item.cost, item.unit)}
              onPress={onSelect && (() => onSelect(item))}
            />
          ))}
        </Section>
      )}
      {items.length === 0 && !pendingNames && (
        <Blank
          icon={SearchX}
          title={t('common.noMatches')}
          hint={t('purchasing.search.noMatchesHint')}
        />
      )}
      {items.length === MAX_SEARCH_RESULTS && (
        <Txt variant="meta" center>
          {t('purchasing.search.refine')}
        </Txt>
      )}
    </Stack>
  );
}
