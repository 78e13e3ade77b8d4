import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { COPIED_FIELDS, duplicateQuote } from '@jobwren/domain/quotes/duplicate';
import { getDefaultExpiryDate } from '@jobwren/domain/quotes/expiry';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import { withDefaults } from '@jobwren/domain/records/collections';
import { isOpenStage } from '@jobwren/domain/sales/records';
import { Surface } from '../../components/common';
import { ChipsField, ChoiceField, DateField, FormPage, TextField } from '../../components/form';
import { ClientField } from '../../components/sales/ClientField';
import { SiteField } from '../../components/sales/SiteField';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { getLayoutOptions } from './layoutOptions';

export function QuoteFormScreen({ route: { params }, navigation }: ScreenProps<'QuoteForm'>) {
  const { t } = useTranslation();
  const [perform, business, today] = [usePerform(), useBusiness(), useToday()];
  const [quote, original] = [useRecord('quotes', params.id), useRecord('quotes', params.copyOfId)];
  const [seenVersion] = useState(quote?.version);
  const blank = withDefaults('quotes', {
    clientId: params.clientId ?? null,
    terms: business.quoteTerms,
    taxRate: business.taxRate,
  });
  const initial = {
    ...pick(quote ?? original ?? blank, COPIED_FIELDS),
    expiryDate: quote ? quote.expiryDate : getDefaultExpiryDate(business, today),
  };
  const form = useEntryForm({
    initial,
    draftKey: `quotes/${JSON.stringify(params)}`,
    async submit(values, changed) {
      if (params.id) {
        await perform(quoteWrites.update, { ...changed, id: params.id }, seenVersion);
        return navigation.goBack();
      }
      const id = await (params.copyOfId
        ? perform(duplicateQuote, { ...values, id: params.copyOfId })
        : perform(quoteWrites.create, { ...values, id: uuid() }));
      navigation.replace('Quote', { id });
    },
  });
  const clientId = form.watch('clientId');
  const leadOptions = useRecords('leads')
    .filter(lead => isOpenStage(lead.stage) || lead.id === initial.leadId)
    .map(lead => ({ value: lead.id, label: lead.title, detail: lead.contactName }));
  const createTitle = t(params.copyOfId ? 'quotes.duplicate' : 'quotes.new');

  return (
    <FormPage
      form={form}
      title={params.id ? t('quotes.edit') : createTitle}
      submitLabel={params.id ? undefined : t('quotes.create')}
    >
      {!quote?.variationOfJobId && (
        <Surface>
          <ClientField
            {...form.field('clientId')}
            none={t('quotes.noClient')}
            onChosen={chosenId => chosenId !== clientId && form.set({ siteId: null })}
          />
          {clientId && <SiteField {...form.field('siteId')} clientId={clientId} />}
          {leadOptions.length > 0 && (
            <ChoiceField
              {...form.field('leadId')}
              label={t('quotes.lead')}
              none={t('quotes.noLead')}
              options={leadOptions}
            />
          )}
        </Surface>
      )}
      <Surface>
        <TextField
          {...form.field('title')}
          label={t('quotes.title')}
          placeholder={t('quotes.titleExample')}
        />
        <TextField
          {...form.field('specification')}
          label={t('quotes.specification')}
          hint={t('quotes.specificationHint')}
          kind="long"
        />
      </Surface>
      <Surface>
        <DateField {...form.field('expiryDate')} label={t('quotes.validUntil')} clearable />
        <ChipsField
          {...form.field('layout')}
          label={t('quotes.layout')}
          options={getLayoutOptions()}
        />
        <TextField
          {...form.field('taxRate')}
          label={t('business.taxRate')}
          kind="decimal"
          unit="%"
        />
        <TextField {...form.field('terms')} label={t('quotes.terms')} kind="long" />
      </Surface>
    </FormPage>
  );
}
