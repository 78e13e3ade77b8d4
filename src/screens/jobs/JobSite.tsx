import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { buildMapsUrl } from '@jobwren/domain/jobs/mapsUrl';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import { buildPhoneUrl } from '@jobwren/domain/sales/contact';
import { Banner, dotted, Inline, Pill, Stack, Txt } from '../../components/common';
import { jobPill } from '../../components/records/statuses';
import { flash } from '../../hooks/feedback';
import { useJobSite } from '../../hooks/jobs';
import { ExpandableText } from './ExpandableText';

const openUrl = (url: string, errorMessage: string) =>
  Linking.openURL(url).catch(() => flash(errorMessage, 'warning'));

/** The call and maps entries for `QuickActions`. A task's own coordinates override the job's. */
export function useSiteActions(job: Row<'jobs'>, task?: Row<'tasks'>) {
  const { t } = useTranslation();
  const { client, address } = useJobSite(job);
  const coordinates = findCoordinates(task, job);
  return [
    !!client?.phone && {
      label: t('jobs.call'),
      icon: Phone,
      onPress: () => openUrl(buildPhoneUrl(client.phone), t('sales.contactActions.noPhoneApp')),
    },
    !!(coordinates || address) && {
      label: t('jobs.openMaps'),
      icon: Navigation,
      onPress: () => openUrl(buildMapsUrl(Platform.OS, coordinates, address), t('jobs.noMapsApp')),
    },
  ];
}

/** A job's client, status, address, access notes and description. */
export function JobSite({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const { client, site, address } = useJobSite(job);
  const contact = dotted(client?.contactName, client?.phone);
  return (
    <>
      <Stack gap="xs">
        <Inline top>
          <Txt variant="section" grow>
            {client?.name}
          </Txt>
          <Pill {...jobPill(job)} />
        </Inline>
        <Txt selectable>{dotted(site?.name, address) || t('jobs.noAddress')}</Txt>
        {!!contact && <Txt variant="meta">{contact}</Txt>}
      </Stack>
      {!!site?.accessNotes && (
        <Banner tone="warning" text={t('jobs.accessNotes', { notes: site.accessNotes })} />
      )}
      {!!job.description && <ExpandableText text={job.description} />}
    </>
  );
}
