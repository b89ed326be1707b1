import { fileURLToPath } from 'node:url';

/** The compiled server keeps this layout: `migrations/` is beside the directory of the code. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
