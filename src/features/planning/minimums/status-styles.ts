import type { ColorIconName } from '@/components/color-icon';
import type { Tone } from '@/theme/colors';

import type { MinimumItem, MinimumStatus } from './check-minimums';

export const STATUS_STYLES: Record<MinimumStatus, { label: string; tone: Tone }> = {
  pass: { label: 'Pass', tone: 'success' },
  warn: { label: 'Caution', tone: 'warning' },
  fail: { label: 'Fail', tone: 'danger' },
  unknown: { label: 'Unknown', tone: 'neutral' },
};

export const ITEM_STYLES: Record<MinimumItem, { label: string; icon: ColorIconName }> = {
  ceiling: { label: 'Ceiling', icon: 'cloud' },
  visibility: { label: 'Visibility', icon: 'eyes' },
  wind: { label: 'Wind', icon: 'wind-face' },
  crosswind: { label: 'Crosswind', icon: 'left-right-arrow' },
};
