import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { JobRow } from '../../components/jobs/JobRow';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { LeadRow } from '../../components/sales/LeadRow';
import { RelatedRecords } from '../../components/sales/RelatedRecords';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

/** A client's jobs, quotes, invoices and leads. */
export function ClientRecords({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const addJob = () => navigation.push('NewJob', { clientId });
  const addLead = () => navigation.push('LeadForm', { clientId });

  async function addQuote() {
    navigation.push('Quote', { id: await perform(quoteWrites.create, { clientId }) });
  }

  return (
    <>
      <RelatedRecords
        kind="jobs"
        where={{ clientId }}
        title={t('clients.jobs')}
        empty={t('clients.noJobs')}
        action={{ label: t('clients.addJob'), icon: Plus, onPress: addJob }}
        renderRow={job => <JobRow job={job} />}
      />
      <RelatedRecords
        kind="quotes"
        where={{ clientId }}
        title={t('sales.quotes')}
        empty={t('sales.noQuotes')}
        action={{ label: t('sales.addQuote'), icon: Plus, onPress: addQuote }}
        renderRow={quote => <QuoteRow quote={quote} />}
      />
      <RelatedRecords
        kind="invoices"
        where={{ clientId }}
        title={t('clients.invoices')}
        empty={t('clients.noInvoices')}
        renderRow={invoice => <InvoiceRow invoice={invoice} />}
      />
      <RelatedRecords
        kind="leads"
        where={{ clientId }}
        title={t('sales.leads')}
        empty={t('sales.noRelatedLeads')}
        action={{ label: t('sales.addLead'), icon: Plus, onPress: addLead }}
        renderRow={lead => <LeadRow lead={lead} />}
      />
    </>
  );
}
