import { useTranslation } from 'react-i18next';
import { siteWrites } from '@jobwren/domain/sales/sites';
import { getSiteTitle, useSites } from '../../hooks/clients';
import type { Binding } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { ChoiceField } from '../form';

interface SiteFieldProps extends Binding {
  clientId: string;
  hint?: string;
  onChosen?(siteId: string): void;
}

/** Selects a site of `clientId`, or creates one from a typed address. Null is the client's address. */
export function SiteField({ clientId, ...field }: SiteFieldProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const options = useSites(clientId).map(site => ({
    value: site.id,
    label: getSiteTitle(site),
    detail: site.name ? site.address : undefined,
  }));
  return (
    <ChoiceField
      {...field}
      label={t('clients.sites.label')}
      none={t('clients.sites.mainAddress')}
      options={options}
      onAdd={address => perform(siteWrites.create, { clientId, address })}
    />
  );
}
