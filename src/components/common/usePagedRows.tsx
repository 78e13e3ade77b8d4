import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

/** Limits the rows that a `Section` renders. `showMoreButton` is false once all are visible. */
export function usePagedRows<Item>(rows: Item[], pageSize: number) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = rows.length - visibleCount;
  return {
    visibleRows: rows.slice(0, visibleCount),
    showMoreButton: hiddenCount > 0 && (
      <ActionButton
        look="plain"
        label={t('common.showMore', { count: hiddenCount })}
        onPress={() => setVisibleCount(visibleCount * 2)}
      />
    ),
  };
}
