import { useTranslation } from 'react-i18next';
import { getReportDefinition, type ReportName } from '@jobwren/domain/reports/definitions';
import { formatField, getFieldLabel } from '@jobwren/domain/reports/format';
import type { Report } from '@jobwren/domain/reports/report';
import { Blank, TwoColumns } from '../../components/common';
import { useFormats, useMe } from '../../hooks/business';
import { FigureTiles } from '../../components/common/FigureTiles';
import { getFigureIcon, reportIcons } from './icons';
import { ReportChart } from './ReportChart';
import { ReportTable } from './ReportTable';

export function ReportContent({ name, report }: { name: ReportName; report: Report }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const definition = getReportDefinition(name, useMe().role);

  if (report.rowCount === 0) {
    const title = t(`reports.${name}.empty`);
    return <Blank icon={reportIcons[name]} title={title} hint={t('reports.emptyHint')} />;
  }

  const figures = definition.figures.map(field => ({
    label: getFieldLabel(field),
    value: formatField(report.totals, field, formats),
    ...getFigureIcon(field, Number(report.totals[field])),
  }));
  return (
    <>
      <TwoColumns
        first={<FigureTiles figures={figures} />}
        second={
          <ReportChart title={t(`reports.${name}.chart`)} definition={definition} report={report} />
        }
      />
      <ReportTable title={t(`reports.${name}.table`)} definition={definition} report={report} />
    </>
  );
}
