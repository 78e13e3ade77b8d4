import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Tappable, Txt } from '../../components/common';
import { useAccent } from '../../hooks/contexts';
import { size, space } from '../../theme';
import { leadSorts, type LeadSort } from './leadSorts';

export function SortButton({
  value,
  onChange,
}: {
  value: LeadSort;
  onChange(sort: LeadSort): void;
}) {
  const { t } = useTranslation();
  const accent = useAccent();
  const [isOpen, setIsOpen] = useState(false);
  const sortLabel = t(`sales.sorts.${value}`);
  return (
    <>
      <Tappable
        aria-label={t('sales.sortedBy', { sort: sortLabel })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <ArrowUpDown size={16} color={accent.strong} />
        <Txt variant="label" color={accent.strong}>
          {sortLabel}
        </Txt>
      </Tappable>
      {isOpen && (
        <ChoiceSheet
          title={t('sales.sortBy')}
          options={leadSorts.map(sort => ({
            value: sort,
            label: t(`sales.sorts.${sort}`),
            detail: t(`sales.sortHints.${sort}`),
          }))}
          chosen={[value]}
          onChange={([sort]) => onChange(sort as LeadSort)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
