import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ENVIRONMENT_FILE = fileURLToPath(new URL('../../.env', import.meta.url));
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
export const DRAFTS_DIRECTORY = fileURLToPath(new URL('../drafts', import.meta.url));
export const CACHE_DIRECTORY = fileURLToPath(new URL('../.cache', import.meta.url));

const require = createRequire(import.meta.url);
export const FONT_FILE =
  require.resolve('@expo-google-fonts/m-plus-1p/400Regular/MPLUS1p_400Regular.ttf');
