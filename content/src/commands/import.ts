import { parseDatabaseUrl } from '@konin-biyori/backend';

import { importBank } from '../importBank';
import { runCommand } from './runCommand';

await runCommand(async () => {
  console.log(await importBank(parseDatabaseUrl(process.env)));
});
