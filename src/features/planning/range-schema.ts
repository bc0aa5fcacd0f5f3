import { z } from 'zod';

import { formatNumber } from '@/aviation';

/** A number within the limits that openapi.yaml sets for its field. */
export function createRangeSchema(
  min: number,
  max: number,
  { isInteger = false } = {},
): z.ZodNumber {
  const message = `Enter ${isInteger ? 'a whole number from ' : ''}${formatNumber(min)} to ${formatNumber(max)}`;
  const schema = z.number(message).min(min, message).max(max, message);
  return isInteger ? schema.int(message) : schema;
}
