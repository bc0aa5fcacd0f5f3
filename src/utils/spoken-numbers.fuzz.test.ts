import { assertForAnyText } from '@/testing/assert-for-any-text';

import { convertSpokenNumbers } from './spoken-numbers';

const TOKENS = ['one', 'niner', 'twenty', 'hundred', 'thousand', 'point', '7', 'constructor'];

it('converts any text without producing an invalid number', () => {
  assertForAnyText(TOKENS, (text) => {
    expect(convertSpokenNumbers(text)).not.toMatch(/NaN|undefined|Infinity|native code/);
  });
});
