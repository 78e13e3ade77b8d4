import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { balanceOf } from '@jobwren/domain/invoices/status';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { Inline, Tappable, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useToday } from '../../hooks/time';
import { colors, radius, space } from '../../theme';
import { invoiceFilters, type FilterName } from './invoiceFilters';

interface BalanceTileProps {
  label: string;
  filterName: FilterName;
  onSelect(filterName: FilterName): void;
}

function BalanceTile({ label, filterName, onSelect }: BalanceTileProps) {
  const { money } = useFormats();
  const today = useToday();
  const balance = useLocal(['invoiceBalance', filterName, today], records => {
    const { matches } = invoiceFilters[filterName];
    const invoices = records.list('invoices').filter(invoice => matches(invoice, today));
    return cents(sum(invoices.map(balanceOf)));
  });
  return (
    <Tappable
      aria-label={`${label}: ${money(balance)}`}
      onPress={() => onSelect(filterName)}
      style={styles.tile}
    >
      <Txt variant="label" color={colors.inverse}>
        {label}
      </Txt>
      <Txt variant="heading" color={colors.inverse} figures>
        {money(balance)}
      </Txt>
    </Tappable>
  );
}

/** The unpaid and overdue balances, in the header. A tap selects the matching filter. */
export function OwedBand({ onSelect }: Pick<BalanceTileProps, 'onSelect'>) {
  const { t } = useTranslation();
  return (
    <Inline wrap style={styles.band}>
      <BalanceTile label={t('invoices.owed')} filterName="unpaid" onSelect={onSelect} />
      <BalanceTile label={t('invoices.filters.overdue')} filterName="overdue" onSelect={onSelect} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  band: { padding: space.xs },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.translucent,
  },
});
