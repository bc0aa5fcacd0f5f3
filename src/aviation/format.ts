import { formatInteger } from '@/utils/format';

import { formatHeading } from './angles';
import { type Wind } from './wind';

/** `(-1234.56, 1)` becomes "−1,234.6". A value that rounds to zero has no sign. */
export function formatDecimal(value: number, fractionDigitCount = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  const [whole, fraction] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  return sign + formatInteger(Number(whole)) + (fraction ? `.${fraction}` : '');
}

/** Like `formatDecimal`, without trailing zeros: `29.9` stays "29.9" and `120` stays "120". */
export function formatNumber(value: number, maxFractionDigitCount = 2): string {
  return formatDecimal(value, maxFractionDigitCount)
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '');
}

/** A term that follows another in a sum: `-4` becomes "− 4" and `4` becomes "+ 4". */
export function formatTerm(value: number, maxFractionDigitCount = 1): string {
  return `${value < 0 ? '−' : '+'} ${formatNumber(Math.abs(value), maxFractionDigitCount)}`;
}

/** `-3.6` becomes "−4°" and `3.6` becomes "+4°". */
export function formatSignedDegrees(angleDeg: number): string {
  return `${angleDeg >= 0.5 ? '+' : ''}${formatDecimal(angleDeg)}°`;
}

/** `12.7` becomes "13° E". */
export function formatVariation(variationDeg: number): string {
  return `${formatDecimal(Math.abs(variationDeg))}° ${variationDeg < 0 ? 'W' : 'E'}`;
}

/** `19` becomes "19 min" and `90` becomes "1 h 30 min". */
export function formatMinutes(durationMin: number): string {
  const totalMinutes = Math.round(durationMin);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${formatInteger(Math.floor(totalMinutes / 60))} h ${totalMinutes % 60} min`;
}

/** `1800` becomes "1,800 ft". */
export function formatFeet(distanceFt: number): string {
  return `${formatDecimal(distanceFt)} ft`;
}

/** Such as "045° at 12 kt", or "Calm". */
export function formatWind({ windDirectionDeg, windSpeedKt }: Wind): string {
  const speed = formatDecimal(windSpeedKt);
  return speed === '0' ? 'Calm' : `${formatHeading(windDirectionDeg)}° at ${speed} kt`;
}
