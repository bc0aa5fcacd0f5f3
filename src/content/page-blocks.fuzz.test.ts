import { assertForAnyText } from '@/testing/assert-for-any-text';

import { parsePageBlocks } from './page-blocks';

const TOKENS = ['### ', '(a)', '1.', '•', '|', 'Figure 1-1.', 'Task A.', 'Lift', 'and drag'];

it.each(['page', 'section'])('makes a block for at most every line of any %s', (locatorKind) => {
  assertForAnyText(TOKENS, (text) => {
    const blocks = parsePageBlocks({ locator: '1-1', text }, { locatorKind, shelf: 'handbooks' });
    expect(blocks.length).toBeLessThanOrEqual(text.split('\n').length);
  });
});
