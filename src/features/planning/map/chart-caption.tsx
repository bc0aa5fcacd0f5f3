import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PanelText } from '@/components/panel-text';
import { useBundledData } from '@/content/bundled-data';
import { hasOverlap } from '@/content/chart-projection';
import { EDITION_DAY_COUNT, type ChartData } from '@/content/chart-schema';
import { useThemeColors } from '@/theme/theme-provider';
import { useToday } from '@/utils/use-today';

import { computeVisibleBounds, isSectionalScale, type Camera, type Size } from './camera';

function describeEdition(editionDate: Date, today: Date): string {
  const isExpired = differenceInCalendarDays(today, editionDate) >= EDITION_DAY_COUNT;
  return `Sectional of ${format(editionDate, 'MMM d, yyyy')}${isExpired ? ', expired' : ''}`;
}

/** Names the edition of the oldest sectional in view. */
export function ChartCaption({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const colors = useThemeColors();
  const today = useToday();
  const sheets = useBundledData<ChartData>('chart').data?.sheets ?? [];
  const [sheet] = sheets
    .filter(
      ({ bounds }) =>
        isSectionalScale(camera) && hasOverlap(bounds, computeVisibleBounds(camera, size)),
    )
    .sort((a, b) => a.editionDate.localeCompare(b.editionDate));
  return (
    <View
      pointerEvents="none"
      className="absolute bottom-0 right-0 rounded-tl-lg bg-card px-2 py-0.5"
    >
      <PanelText weight="bold" color={colors.muted}>
        {sheet
          ? describeEdition(parseISO(sheet.editionDate), parseISO(today))
          : 'Vector chart, no airspace'}
      </PanelText>
    </View>
  );
}
