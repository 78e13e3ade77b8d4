import { groupBy, sumBy } from 'es-toolkit';
import { cents, exact, sum } from '../money/decimal';
import type { Row } from '../records/collections';
import { isOpenStage, leadStages, type LeadStage } from './records';

export interface PipelineColumn {
  stage: LeadStage;
  leads: Row<'leads'>[];
  value: string;
}

/** Adds whole cents as integers, which is exact, and much faster than a Decimal for each lead. */
function sumLeadValues(leads: Row<'leads'>[]): string {
  const totalCents = sumBy(leads, lead => Math.round(Number(lead.value) * 100));
  return cents(exact(totalCents).div(100));
}

/** Groups leads by stage, in their given order. The pipeline's totals cover the open stages only. */
export function buildPipeline(leads: Row<'leads'>[]) {
  const leadsByStage: Partial<Record<LeadStage, Row<'leads'>[]>> = groupBy(
    leads,
    lead => lead.stage,
  );
  const columns = leadStages.map((stage): PipelineColumn => {
    const stageLeads = leadsByStage[stage] ?? [];
    return { stage, leads: stageLeads, value: sumLeadValues(stageLeads) };
  });
  const openColumns = columns.filter(column => isOpenStage(column.stage));
  return {
    columns,
    openCount: sumBy(openColumns, column => column.leads.length),
    openValue: cents(sum(openColumns.map(column => column.value))),
  };
}
