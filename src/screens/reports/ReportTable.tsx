import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportDefinition } from '@jobwren/domain/reports/definitions';
import type { ReportField } from '@jobwren/domain/reports/fields';
import { formatField, getFieldLabel } from '@jobwren/domain/reports/format';
import type { Report, ReportRow, ReportValues } from '@jobwren/domain/reports/report';
import type { Formats } from '@jobwren/domain/text/format';
import { dotted, Section, Tappable, Txt } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';
import { colors, space } from '../../theme';
import { Cell, RowLayout } from './TableLayout';

const PAGE_SIZE = 10;

const describeFields = (values: ReportValues, fields: ReportField[], formats: Formats) =>
  fields.map(field => `${getFieldLabel(field)}: ${formatField(values, field, formats)}`);

function ValueCells({ columns, values }: { columns: ReportField[]; values: ReportValues }) {
  const formats = useFormats();
  return columns.map((field, columnIndex) => (
    <Cell
      key={field}
      columnIndex={columnIndex}
      variant="label"
      color={Number(values[field]) < 0 ? colors.danger : colors.text}
    >
      {field in values && formatField(values, field, formats)}
    </Cell>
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

  const nonZeroDetails = detailColumns.filter(field => Number(row[field]) !== 0);

  const content = (
    <RowLayout
      hasChevron={!!id}
      heading={
        <>
          <Txt variant="strong">{title}</Txt>
          {labels.length > 0 && <Txt variant="meta">{dotted(...labels)}</Txt>}
          <View style={styles.details}>
            {describeFields(row, nonZeroDetails, formats).map(detail => (
              <Txt key={detail} variant="meta">
                {detail}
              </Txt>
            ))}
          </View>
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
          <Cell key={field} columnIndex={columnIndex} variant="caption">
            {getFieldLabel(field)}
          </Cell>
        ))}
      </RowLayout>
      {visibleRows.map((row, rowIndex) => (
        <TableRow key={rowIndex} definition={definition} row={row} />
      ))}
      {showMoreButton}
      {rowCount > rows.length && (
        <Txt variant="meta" style={styles.note}>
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
  note: { paddingVertical: space.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
