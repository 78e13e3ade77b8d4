import { useTranslation } from 'react-i18next';
import { getReportRoles } from '@jobwren/domain/reports/definitions';
import { say } from '@jobwren/domain/text/say';
import { ActionRow, Page, Section } from '../../components/common';
import { useMe } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { reportIcons } from './icons';

const sections = [
  { key: 'sales', names: ['leads', 'pipeline'] },
  { key: 'money', names: ['profit-and-loss', 'quote-vs-actual', 'clients'] },
  { key: 'staff', names: ['staff', 'time-clock', 'staff-jobs'] },
] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { role } = useMe();
  return (
    <Page layout="form" title={t('reports.title')}>
      {sections.map(({ key, names }) => (
        <Section key={key} title={t(`reports.sections.${key}`)}>
          {names
            .filter(name => getReportRoles(name).includes(role))
            .map(name => (
              <ActionRow
                key={name}
                icon={reportIcons[name]}
                label={say(`reports.titles.${name}`)}
                hint={t(`reports.${name}.hint`)}
                onPress={() => go.navigate('Report', { name })}
              />
            ))}
        </Section>
      ))}
    </Page>
  );
}
