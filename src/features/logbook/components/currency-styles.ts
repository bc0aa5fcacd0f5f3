import type { ColorIconName } from '@/components/color-icon';
import type { Tone } from '@/theme/colors';

import type { CurrencyKind, CurrencyStatus } from '../currency/currency';

export const KIND_STYLES: Record<CurrencyKind, { icon: ColorIconName; tone: Tone }> = {
  day: { icon: 'sun', tone: 'warning' },
  night: { icon: 'crescent-moon', tone: 'violet' },
  tailwheel: { icon: 'small-airplane', tone: 'magenta' },
  instrument: { icon: 'cloud-with-rain', tone: 'teal' },
  review: { icon: 'spiral-calendar', tone: 'primary' },
  sfar73: { icon: 'helicopter', tone: 'streak' },
  medical: { icon: 'stethoscope', tone: 'success' },
  solo: { icon: 'writing-hand', tone: 'warning' },
  knowledgeTest: { icon: 'memo', tone: 'primary' },
  remotePilot: { icon: 'joystick', tone: 'violet' },
};

export const STATUS_TONES: Record<CurrencyStatus, Tone> = {
  current: 'success',
  dueSoon: 'warning',
  notCurrent: 'danger',
};
