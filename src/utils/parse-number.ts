/** Undefined for blank text, NaN for text that is not a number. */
export function parseNumber(text: string): number | undefined {
  if (text.trim() === '') return undefined;
  // A comma before exactly three digits groups thousands; any other is a decimal keypad's separator.
  return Number(text.replace(/,(?=\d{3}(\D|$))/g, '').replace(',', '.'));
}
