import { expect, test } from 'vitest';

import { checkBank } from '../checks/checkBank';
import { loadBank } from '../load/loadBank';
import { formatFault } from '../load/types';
import { DATA_DIRECTORY } from '../paths';

test('the bank has no fault', () => {
  expect(checkBank(loadBank([DATA_DIRECTORY])).map(formatFault)).toEqual([]);
});
