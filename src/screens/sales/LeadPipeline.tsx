import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { buildPipeline, type PipelineColumn } from '@jobwren/domain/sales/pipeline';
import { isOpenStage, leadStages, type LeadStage } from '@jobwren/domain/sales/records';
import {
  ArchiveFooter,
  ChoiceSheet,
  Inline,
  LongList,
  Pill,
  Txt,
  useIsWide,
} from '../../components/common';
import { leadPill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { usePerform } from '../../hooks/local';
import { useRemembered } from '../../hooks/remembered';
import { space } from '../../theme';
import { PipelineCard } from './PipelineCard';
import { StageTile } from './StageTile';
import type { LeadResults } from './useLeadResults';

function MoveStageSheet({ lead, onClose }: { lead: Row<'leads'>; onClose(): void }) {
  const { t } = useTranslation();
  const perform = usePerform();
  return (
    <ChoiceSheet
      title={t('sales.pipeline.move', { title: lead.title })}
      options={leadStages.map(stage => ({ value: stage, label: leadPill({ stage }).label }))}
      chosen={[lead.stage]}
      onChange={([stage]) => perform(leadWrites.update, { id: lead.id, stage: stage as LeadStage })}
      onClose={onClose}
    />
  );
}

interface StageColumnProps {
  column: PipelineColumn;
  formattedCount: string;
  archive: LeadResults['archive'];
}

function StageColumn({ column, formattedCount, archive }: StageColumnProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [leadToMove, setLeadToMove] = useState<Row<'leads'>>();
  return (
    <>
      <Inline style={styles.columnHeader}>
        <Pill {...leadPill(column)} />
        <Txt variant="label" grow>
          {t('sales.pipeline.leadCount', { count: column.leads.length, formattedCount })}
        </Txt>
        <Txt variant="strong" figures>
          {money(column.value)}
        </Txt>
      </Inline>
      <LongList
        singleColumn
        items={column.leads}
        keyOf={lead => lead.id}
        empty={{ icon: SquareKanban, title: t('sales.pipeline.emptyStage') }}
        footer={isOpenStage(column.stage) ? undefined : <ArchiveFooter archive={archive} />}
        renderRow={lead => <PipelineCard lead={lead} onMove={() => setLeadToMove(lead)} />}
      />
      {leadToMove && <MoveStageSheet lead={leadToMove} onClose={() => setLeadToMove(undefined)} />}
    </>
  );
}

/** A wide screen shows every stage as a column. A phone shows a tile for each stage, and one column. */
export function LeadPipeline({ results }: { results: LeadResults }) {
  const { archive } = results;
  const pipeline = useMemo(() => buildPipeline(results.leads), [results.leads]);
  const formats = useFormats();
  const isWide = useIsWide();
  const [selectedStage, setSelectedStage] = useRemembered<LeadStage>('leads/stage', 'new');

  /** A "+" marks a closed stage that can have more leads in unfetched archive pages. */
  function formatCount({ stage, leads }: PipelineColumn): string {
    const isPartial = !isOpenStage(stage) && archive.status === 'partial';
    return formats.number(leads.length) + (isPartial ? '+' : '');
  }

  const renderColumn = (column: PipelineColumn) => (
    <View key={column.stage} style={isWide ? styles.boardColumn : styles.singleColumn}>
      <StageColumn column={column} formattedCount={formatCount(column)} archive={archive} />
    </View>
  );

  if (isWide) {
    return (
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        {pipeline.columns.map(renderColumn)}
      </ScrollView>
    );
  }
  return (
    <>
      <Inline role="radiogroup" gap="xs" style={styles.tiles}>
        {pipeline.columns.map(column => (
          <StageTile
            key={column.stage}
            column={column}
            formattedCount={formatCount(column)}
            isSelected={column.stage === selectedStage}
            onPress={() => setSelectedStage(column.stage)}
          />
        ))}
      </Inline>
      {pipeline.columns.filter(column => column.stage === selectedStage).map(renderColumn)}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { marginHorizontal: space.lg, marginTop: space.md },
  columnHeader: { marginHorizontal: space.lg, marginTop: space.md },
  boardColumn: { width: 330, marginRight: -space.lg },
  singleColumn: { flex: 1 },
});
