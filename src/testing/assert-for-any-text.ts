import fc from 'fast-check';

/** Runs `check` on seeded random texts that mix `tokens` with separators and arbitrary characters. */
export function assertForAnyText(tokens: string[], check: (text: string) => void) {
  const part = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...tokens) },
    { weight: 4, arbitrary: fc.constantFrom(' ', '\n', '.', ',', '-') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );
  const text = fc.array(part, { maxLength: 40 }).map((parts) => parts.join(''));
  fc.assert(fc.property(text, check), { seed: 1, numRuns: 500 });
}
