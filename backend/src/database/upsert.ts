import { getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** The `set` clause of an upsert that replaces every column of the conflicting row. */
export function replaceAllColumns(table: Table): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, { name }]) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  );
}
