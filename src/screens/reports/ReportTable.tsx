import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportDefinition } from '@jobwren/domain/reports/definitions';
import type { ReportField } from '@jobwren/domain/reports/fields';
import { formatField, getFieldLabel } from '@jobwren/domain/reports/format';
import type { Report, ReportRow, ReportValues } from '@jobwren/domain/reports/report';
import type { Formats } from '@jobwren/domain/text/format';
import { dotted, Inline, Section, Stack, Tappable, Txt, useIsWide } from '../../components/common';
import { usePagedRows } from '../../components/jobs/usePagedRows';
import { useFormats } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';
import { colors, size, space } from '../../theme';

const PAGE_SIZE = 10;

const describeFields = (values: ReportValues, fields: ReportField[], formats: Formats) =>
  fields.map(field => `${getFieldLabel(field)} ${formatField(values, field, formats)}`);

const getCellStyle = (columnIndex: number) => columnIndex > 0 && styles.endAligned;

/** The heading is above the cells on a phone, and beside them on a wide screen. */
function RowLayout({ heading, children }: { heading?: ReactNode; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      {(isWide || !!heading) && <Inline grow={isWide}>{heading}</Inline>}
      <Inline gap="xs" grow={isWide}>
        {children}
      </Inline>
    </View>
  );
}

function ValueCells({ columns, values }: { columns: ReportField[]; values: ReportValues }) {
  const formats = useFormats();
  return columns.map((field, columnIndex) => (
    <Txt
      key={field}
      grow
      figures
      variant="label"
      color={Number(values[field]) < 0 ? colors.danger : colors.text}
      style={getCellStyle(columnIndex)}
    >
      {field in values && formatField(values, field, formats)}
    </Txt>
  ));
}

function TableRow({ definition, row }: { definition: ReportDefinition; row: ReportRow }) {
  const { labelColumns, detailColumns, tableColumns, rowKind } = definition;
  const { id } = row;
  const formats = useFormats();
  const go = useGo();
  const openRecord = useOpenRecord();
  const [title, ...labels] = labelColumns
    .filter(field => row[field])
    .map(field => formatField(row, field, formats));
  const valueColumns = [...tableColumns, ...detailColumns];
  const description = [title, ...labels, ...describeFields(row, valueColumns, formats)].join(', ');

  const content = (
    <RowLayout
      heading={
        <>
          <Stack gap="none" grow>
            <Txt variant="strong">{title}</Txt>
            {labels.length > 0 && <Txt variant="meta">{dotted(...labels)}</Txt>}
            <Txt variant="meta">{dotted(...describeFields(row, detailColumns, formats))}</Txt>
          </Stack>
          {!!id && <ChevronRight size={size.icon} color={colors.quiet} />}
        </>
      }
    >
      <ValueCells columns={tableColumns} values={row} />
    </RowLayout>
  );

  if (!id) {
    return (
      <View accessible role="group" aria-label={description}>
        {content}
      </View>
    );
  }
  const openRow = () =>
    rowKind === 'timesheet'
      ? go.navigate('Timesheet', { userId: id, day: String(row.day) })
      : openRecord(rowKind, id);
  return (
    <Tappable aria-label={description} onPress={openRow}>
      {content}
    </Tappable>
  );
}

interface ReportTableProps {
  title: string;
  definition: ReportDefinition;
  report: Report;
}

export function ReportTable({ title, definition, report }: ReportTableProps) {
  const { tableColumns } = definition;
  const { rows, rowCount, totals } = report;
  const { t } = useTranslation();
  const formats = useFormats();
  const { visibleRows, showMoreButton } = usePagedRows(rows, PAGE_SIZE);
  const totalColumns = tableColumns.filter(field => field in totals);
  const totalsDescription = describeFields(totals, totalColumns, formats).join(', ');

  return (
    <Section title={title}>
      <RowLayout>
        {tableColumns.map((field, columnIndex) => (
          <Txt key={field} grow variant="caption" style={getCellStyle(columnIndex)}>
            {getFieldLabel(field)}
          </Txt>
        ))}
      </RowLayout>
      {visibleRows.map((row, rowIndex) => (
        <TableRow key={rowIndex} definition={definition} row={row} />
      ))}
      {showMoreButton}
      {rowCount > rows.length && (
        <Txt variant="meta" style={styles.row}>
          {t('reports.truncated', { shownCount: rows.length, rowCount: formats.number(rowCount) })}
        </Txt>
      )}
      <View accessible role="group" aria-label={`${t('reports.total')}: ${totalsDescription}`}>
        <RowLayout heading={<Txt variant="strong">{t('reports.total')}</Txt>}>
          <ValueCells columns={tableColumns} values={totals} />
        </RowLayout>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, gap: space.xs },
  wideRow: { flexDirection: 'row', gap: space.xl },
  endAligned: { textAlign: 'right' },
});
