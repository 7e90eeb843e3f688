import type { Translate } from '@patrol/domain/locales/translate';
import type { ImportField, ImportResult, PreviewRow } from '@patrol/domain/schemas/imports';
import type { RowPlan } from './import-plan.ts';
import type { Table } from './worker.ts';

const MAX_PREVIEW_ITEM_COUNT = 100;

function getAction({ current, changedFields }: RowPlan<unknown, unknown>): PreviewRow['action'] {
  if (current === undefined) return 'create';
  return changedFields.length > 0 ? 'change' : 'keep';
}

function toPreviewRow(t: Translate, plan: RowPlan<unknown, unknown>): PreviewRow {
  const [title, ...details] = plan.describeRecord().filter((text) => text);
  const action = getAction(plan);
  const changedFields = action === 'change' ? (plan.changedFields as ImportField[]) : [];
  const changedColumns = changedFields.map((field) => t(`imports.column.${field}`));
  return { row: plan.row.number, action, title: title ?? '', detail: details.join(' · '), changedColumns };
}

export function summarisePlans(t: Translate, table: Table, plans: RowPlan<unknown, unknown>[]): ImportResult {
  const { create = [], change = [], keep = [] } = Object.groupBy(plans, getAction);
  const previewPlans = [...change, ...create, ...keep].slice(0, MAX_PREVIEW_ITEM_COUNT);
  return {
    createdCount: create.length,
    updatedCount: change.length + keep.length,
    unchangedCount: keep.length,
    sheetName: table.sheetName,
    ignoredColumns: table.ignoredColumns.slice(0, MAX_PREVIEW_ITEM_COUNT),
    preview: previewPlans.map((plan) => toPreviewRow(t, plan)),
  };
}
