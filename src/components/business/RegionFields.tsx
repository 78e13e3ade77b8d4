import { useTranslation } from 'react-i18next';
import { currencies } from '@jobwren/domain/business/regions';
import { timeZoneNames } from '@jobwren/domain/time/zone';
import type { Binding } from '../../hooks/forms';
import { Inline } from '../common';
import { ChoiceField, TextField } from '../form';

type Name = 'currency' | 'taxLabel' | 'taxRate' | 'defaultMargin' | 'timeZone';

/** What a business sets at sign-up, and can change in its settings. */
export function RegionFields({ field }: { field(name: Name): Binding }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        {...field('currency')}
        label={t('business.currency')}
        options={currencies.map(value => ({
          value,
          label: t(`business.currencies.${value}`),
          detail: value,
        }))}
      />
      <Inline gap="md" top>
        <TextField grow {...field('taxLabel')} label={t('business.taxLabel')} />
        <TextField
          grow
          {...field('taxRate')}
          label={t('business.taxRate')}
          kind="decimal"
          unit="%"
        />
      </Inline>
      <TextField
        {...field('defaultMargin')}
        label={t('business.defaultMargin')}
        hint={t('business.defaultMarginHint')}
        kind="decimal"
        unit="%"
      />
      <ChoiceField
        {...field('timeZone')}
        label={t('business.timeZone')}
        options={timeZoneNames().map(value => ({ value, label: value.replace(/_/g, ' ') }))}
      />
    </>
  );
}
