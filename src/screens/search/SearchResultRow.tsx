import type { Row } from '@jobwren/domain/records/collections';
import { Initials, ItemRow } from '../../components/common';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { jobPill, numberOf } from '../../components/records/statuses';
import { LeadRow } from '../../components/sales/LeadRow';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import type { SearchResult } from './useSearchResults';

const getFirstLine = (address = '') => address.split('\n')[0];

function ClientResult({ client }: { client: Row<'clients'> }) {
  const navigation = useGo();
  return (
    <ItemRow
      card
      leading={<Initials name={client.name} />}
      title={client.name}
      meta={[client.contactName, client.phone, getFirstLine(client.address)]}
      onPress={() => navigation.navigate('Client', { id: client.id })}
    />
  );
}

function JobResult({ job }: { job: Row<'jobs'> }) {
  const navigation = useGo();
  const client = useRecord('clients', job.clientId);
  const site = useRecord('sites', job.siteId);
  return (
    <ItemRow
      card
      title={job.title}
      meta={[numberOf(job), client?.name, getFirstLine((site ?? client)?.address)]}
      pill={jobPill(job)}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
}

export function SearchResultRow({ result }: { result: SearchResult }) {
  switch (result.kind) {
    case 'clients':
      return <ClientResult client={result.row} />;
    case 'jobs':
      return <JobResult job={result.row} />;
    case 'leads':
      return <LeadRow card lead={result.row} />;
    case 'quotes':
      return <QuoteRow card quote={result.row} />;
    case 'invoices':
      return <InvoiceRow card showClient invoice={result.row} />;
  }
}
