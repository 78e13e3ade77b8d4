import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { series } from '@jobwren/domain/business/numbers';
import { updateBusiness } from '@jobwren/domain/business/operations';
import { currencies, regions } from '@jobwren/domain/business/regions';
import { RegionFields } from '../../components/business/RegionFields';
import { Inline, Surface } from '../../components/common';
import { LogoCard } from '../../components/documents/LogoCard';
import { ChipsField, ChoiceField, FormPage, TextField } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

const INTERVALS = [1, 5, 6, 10, 15, 30, 60];

export function BusinessScreen({ navigation }: ScreenProps<'Business'>) {
  const { t } = useTranslation();
  const perform = usePerform();
  const business = useBusiness();
  const form = useEntryForm({
    initial: business,
    draftKey: 'business',
    async submit(_values, changed) {
      await perform(updateBusiness, changed);
      flash(t('business.saved'));
      navigation.goBack();
    },
  });
  const interval = Number(form.watch('timeInterval'));

  return (
    <FormPage form={form} title={t('business.settings')}>
      <Surface title={t('business.details')}>
        <TextField {...form.field('name')} label={t('business.name')} kind="name" />
        <TextField {...form.field('address')} label={t('common.address')} kind="long" />
        <TextField {...form.field('phone')} label={t('common.phone')} kind="phone" />
        <TextField {...form.field('email')} label={t('common.email')} kind="email" />
        <TextField {...form.field('taxNumber')} label={t('business.taxNumber')} kind="code" />
      </Surface>
      <LogoCard />
      <Surface title={t('business.money')}>
        <RegionFields field={form.field} />
        <ChoiceField
          {...form.field('locale')}
          label={t('business.locale')}
          options={currencies.map(code => ({
            value: regions[code].locale,
            label: t(`business.countries.${code}`),
          }))}
        />
      </Surface>
      <Surface title={t('business.terms')}>
        <TextField
          {...form.field('paymentDays')}
          label={t('business.paymentDays')}
          kind="whole"
          unit={t('business.days')}
        />
        <TextField {...form.field('bankDetails')} label={t('business.bankDetails')} kind="long" />
        <TextField
          {...form.field('quoteValidDays')}
          label={t('quotes.validDays')}
          kind="whole"
          unit={t('business.days')}
        />
        <TextField {...form.field('quoteTerms')} label={t('business.quoteTerms')} kind="long" />
      </Surface>
      <Surface title={t('business.inTheField')}>
        <ChipsField
          {...form.field('timeInterval')}
          label={t('business.timeInterval')}
          hint={
            interval > 1
              ? t('business.roundingRule', { interval, half: Math.floor(interval / 2) })
              : t('business.noRounding')
          }
          options={union(INTERVALS, [business.timeInterval]).map(count => ({
            value: String(count),
            label: t('business.minutes', { count }),
          }))}
        />
        <TextField
          {...form.field('clientAlertRadius')}
          label={t('business.alertRadius')}
          kind="whole"
          unit={t('business.metres')}
        />
      </Surface>
      <Surface title={t('business.numbering')}>
        {(Object.keys(series) as (keyof typeof series)[]).map(name => (
          <Inline key={name} gap="md" top>
            <TextField
              grow
              {...form.field(series[name].prefix)}
              label={t(`business.prefixOf.${name}`)}
              kind="code"
            />
            <TextField
              grow
              {...form.field(series[name].next)}
              label={t(`business.nextOf.${name}`)}
              kind="whole"
            />
          </Inline>
        ))}
      </Surface>
    </FormPage>
  );
}
