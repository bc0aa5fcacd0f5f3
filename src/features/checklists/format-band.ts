import type { Handbook, Range } from '@/content/aircraft-schema';

/** The unit of the value that the pilot holds, with its leading space: " KIAS", "%". */
export function formatUnitSuffix({ airspeed, rotor }: Handbook): string {
  const unit = rotor?.unit ?? airspeed.unit;
  return unit === '%' ? unit : ` ${unit}`;
}

export function formatBand(handbook: Handbook, [minimum, maximum]: Range): string {
  return `${minimum}–${maximum}${formatUnitSuffix(handbook)}`;
}
