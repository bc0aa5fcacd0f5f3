import type { HandbookFigure } from '@/content/aircraft-schema';

export function formatFigure({ value, unit }: Pick<HandbookFigure, 'value' | 'unit'>): string {
  return `${value.toLocaleString('en-US')}${unit === '%' ? '' : ' '}${unit}`;
}
