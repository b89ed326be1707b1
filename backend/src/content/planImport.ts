import { isDeepStrictEqual } from 'node:util';

import type { ContentKind } from '@konin-biyori/api-contract';

export type WireRow = { id: string; kind: ContentKind; data: Record<string, unknown> };

export type ImportPlan = {
  writtenRows: WireRow[];
  deletedRows: WireRow[];
  /** Rows whose draft equals the file after the import, and whose baseline does not yet. */
  baselineRows: WireRow[];
  /** Rows that stay as the editor left them, although the files differ. */
  keptIds: string[];
};

const REFERENCE_FIELDS = ['subjectId', 'topicId', 'passageId', 'practiceTopicId'];

function listReferences({ data }: WireRow): string[] {
  return REFERENCE_FIELDS.map((field) => data[field]).filter((value) => typeof value === 'string');
}

function indexById(rows: WireRow[]): Map<string, WireRow> {
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * A three-way merge of the files, the drafts and the previous import.
 * `fileRows` must list a referenced row before the rows that refer to it.
 */
export function planImport(
  fileRows: WireRow[],
  draftRows: WireRow[],
  importedRows: WireRow[],
): ImportPlan {
  const drafts = indexById(draftRows);
  const imported = indexById(importedRows);
  const files = indexById(fileRows);
  const isUnedited = (id: string) => isDeepStrictEqual(drafts.get(id), imported.get(id));
  const plan: ImportPlan = { writtenRows: [], deletedRows: [], baselineRows: [], keptIds: [] };

  for (const row of fileRows) {
    if (isDeepStrictEqual(row, drafts.get(row.id))) {
      if (!isUnedited(row.id)) plan.baselineRows.push(row);
    } else if (isUnedited(row.id) && listReferences(row).every((id) => drafts.has(id))) {
      plan.writtenRows.push(row);
      plan.baselineRows.push(row);
      drafts.set(row.id, row);
    } else {
      plan.keptIds.push(row.id);
    }
  }

  // A row that left the files is deleted, unless the editor changed it or a retained row needs it.
  const retainedRows = new Set(
    [...drafts.values()].filter(({ id }) => files.has(id) || !isUnedited(id)),
  );
  for (const row of retainedRows) {
    for (const parent of listReferences(row).flatMap((id) => drafts.get(id) ?? [])) {
      retainedRows.add(parent);
    }
  }
  for (const row of drafts.values()) {
    if (!retainedRows.has(row)) plan.deletedRows.push(row);
    else if (imported.has(row.id) && !files.has(row.id)) plan.keptIds.push(row.id);
  }
  return plan;
}
