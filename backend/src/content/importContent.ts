import { CONTENT_KINDS, type ContentRows, getImageName } from '@konin-biyori/api-contract';
import { inArray, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk, omit } from 'es-toolkit';

import { type ImportPlan, planImport, type WireRow } from './planImport';
import { draftContent, draftTables, images, importedContent } from './tables';
import type { Database, Transaction } from '../database/connection';
import { replaceAllColumns } from '../database/upsert';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 500;
const IMAGES_PER_STATEMENT = 16;

export type ContentSource = {
  rows: ContentRows;
  /** Produces each image's PNG on demand, by name. */
  imageLoaders: Map<string, () => Promise<Buffer>>;
};

function listWireRows(rows: ContentRows): WireRow[] {
  return CONTENT_KINDS.flatMap((kind) =>
    rows[kind].map((row) => ({
      id: row.id,
      kind,
      data: omit<WireRow['data'], string>(row, ['updatedAt']),
    })),
  );
}

async function insertMissingImages(database: Database, { imageLoaders }: ContentSource) {
  const storedImages = await database.select({ name: images.name }).from(images);
  const storedNames = new Set(storedImages.map(({ name }) => name));
  const missingImages = [...imageLoaders].filter(([name]) => !storedNames.has(name));
  for (const batch of chunk(missingImages, IMAGES_PER_STATEMENT)) {
    const values = await Promise.all(
      batch.map(async ([name, loadImage]) => ({ name, data: await loadImage() })),
    );
    await database.insert(images).values(values).onConflictDoNothing();
  }
}

async function upsertRows(
  transaction: Transaction,
  table: PgTable & { id: PgColumn },
  rows: object[],
) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction
      .insert<PgTable>(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set: replaceAllColumns(table) });
  }
}

async function applyPlan(transaction: Transaction, plan: ImportPlan): Promise<void> {
  for (const kind of CONTENT_KINDS) {
    const values = plan.writtenRows
      .filter((row) => row.kind === kind)
      .map(({ data }) => ({
        ...data,
        imageName: typeof data.imageUrl === 'string' ? getImageName(data.imageUrl) : null,
      }));
    await upsertRows(transaction, draftTables[kind], values);
  }
  await upsertRows(transaction, importedContent, plan.baselineRows);

  for (const kind of [...CONTENT_KINDS].reverse()) {
    const deletedIds = plan.deletedRows.filter((row) => row.kind === kind).map(({ id }) => id);
    for (const ids of chunk(deletedIds, ROWS_PER_STATEMENT)) {
      await transaction.delete(draftTables[kind]).where(inArray(draftTables[kind].id, ids));
      await transaction.delete(importedContent).where(inArray(importedContent.id, ids));
    }
  }
}

/** Merges `source` into the drafts, sparing the editor's changes, and publishes if a row changed. */
export async function importContent(database: Database, source: ContentSource) {
  await insertMissingImages(database, source);
  return database.transaction(async (transaction) => {
    // An edit made between reading and writing the drafts would be overwritten.
    await transaction.execute(
      sql`LOCK TABLE ${sql.join(Object.values(draftTables), sql`, `)} IN EXCLUSIVE MODE`,
    );
    const plan = planImport(
      listWireRows(source.rows),
      await transaction.select().from(draftContent),
      await transaction.select().from(importedContent),
    );
    await applyPlan(transaction, plan);

    const isPublished = plan.writtenRows.length + plan.deletedRows.length > 0;
    if (isPublished) {
      await transaction.execute(sql`INSERT INTO content_versions (note) VALUES ('content:import')`);
    }
    return {
      writtenCount: plan.writtenRows.length,
      deletedCount: plan.deletedRows.length,
      keptIds: plan.keptIds,
      isPublished,
    };
  });
}
