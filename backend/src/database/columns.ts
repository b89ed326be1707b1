import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
