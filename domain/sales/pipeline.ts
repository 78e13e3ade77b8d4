import { sumBy } from 'es-toolkit';
import { cents, sum } from '../money/decimal';
import type { Row } from '../records/collections';
import { isOpenStage, leadStages, type LeadStage } from './records';

export interface PipelineColumn {
  stage: LeadStage;
  leads: Row<'leads'>[];
  value: string;
}

/** Groups leads by stage, in their given order. The pipeline's totals cover the open stages only. */
export function buildPipeline(leads: Row<'leads'>[]) {
  const columns = leadStages.map((stage): PipelineColumn => {
    const stageLeads = leads.filter(lead => lead.stage === stage);
    return { stage, leads: stageLeads, value: cents(sum(stageLeads.map(lead => lead.value))) };
  });
  const openColumns = columns.filter(column => isOpenStage(column.stage));
  return {
    columns,
    openCount: sumBy(openColumns, column => column.leads.length),
    openValue: cents(sum(openColumns.map(column => column.value))),
  };
}
