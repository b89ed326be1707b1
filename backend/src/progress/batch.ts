import { type BatchReceipt, formatIssues, MAX_BATCH_SIZE } from '@konin-biyori/api-contract';
import * as z from 'zod';

/** Accepts any row, so that one invalid row does not fail the batch. OpenAPI shows `rowSchema`. */
export function createBatchSchema(rowSchema: z.ZodType) {
  const { properties, required } = z.toJSONSchema(rowSchema, { io: 'input' });
  return z.array(z.unknown().meta({ type: 'object', properties, required })).max(MAX_BATCH_SIZE);
}

/** Validates each row alone. The receipt names a row by its `idField`, spelled as it was sent. */
export function parseBatch<Row>(
  rows: unknown[],
  rowSchema: z.ZodType<Row>,
  idField: keyof Row & string,
) {
  const validRows: Row[] = [];
  const receipt: BatchReceipt = { acceptedIds: [], rejectedRows: [] };
  for (const row of rows) {
    const id = (row as Record<string, unknown> | null)?.[idField];
    const result = rowSchema.safeParse(row);
    if (result.success) {
      validRows.push(result.data);
      receipt.acceptedIds.push(String(id));
    } else {
      receipt.rejectedRows.push({
        id: typeof id === 'string' ? id : null,
        reason: formatIssues(result.error),
      });
    }
  }
  return { validRows, receipt };
}
