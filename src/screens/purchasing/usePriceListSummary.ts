import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { dotted } from '../../components/common';
import { useFormats } from '../../hooks/business';

/** Returns a function that describes the size and age of a supplier's price list. */
export function usePriceListSummary() {
  const { t } = useTranslation();
  const { number, date } = useFormats();
  return ({ itemCount, importedAt }: Row<'suppliers'>) =>
    importedAt
      ? dotted(
          t('purchasing.itemCount', { count: itemCount, total: number(itemCount) }),
          t('purchasing.importedOn', { date: date(importedAt) }),
        )
      : t('purchasing.noPriceList');
}
