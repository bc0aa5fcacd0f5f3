import { memo, type ReactElement } from 'react';

import { MapTrack } from '@/components/local-map/map-canvas';
import { MapSymbol, MapTag, type MapSymbolKind } from '@/components/local-map/map-symbols';
import { convertToPixels, type Viewport } from '@/components/local-map/viewport';
import type { Leg } from '@/content/navdata-schema';
import { useThemeColors } from '@/theme/theme-provider';
import { groupBy } from '@/utils/group-by';

import { listRunwayLines, type AirportData } from '../airport-data';
import { endsAtFix, type RouteLeg } from '../route/build-route';
import { positionTags } from './position-tags';

interface PlanDrawingProps {
  data: AirportData;
  route: RouteLeg[];
  activeLeg: RouteLeg | undefined;
  viewport: Viewport;
}

function getSymbolKind({ fix, role, navaid }: Leg): MapSymbolKind {
  if (role === 'FAF') return 'finalFix';
  if (fix?.frequency) return 'station';
  return navaid ? 'intersection' : 'waypoint';
}

/** One leg for each named fix: the active one first, then the final approach fix. */
export function listFixLegs(route: RouteLeg[], activeLeg: RouteLeg | undefined): RouteLeg[] {
  const getRank = (routeLeg: RouteLeg): number =>
    Number(routeLeg === activeLeg) * 2 + Number(routeLeg.leg.role === 'FAF');
  return route
    .filter(({ leg }) => endsAtFix(leg))
    .sort((first, second) => getRank(second) - getRank(first));
}

/** The runways, track and fixes of a route, for use inside a MapCanvas. */
export const PlanDrawing = memo(function PlanDrawing({
  data,
  route,
  activeLeg,
  viewport,
}: PlanDrawingProps): ReactElement {
  const colors = useThemeColors();
  const legsByIdent = groupBy(listFixLegs(route, activeLeg), ({ leg }) => leg.fix?.ident ?? '');
  const fixes = [...legsByIdent].flatMap(([text, [routeLeg]]) =>
    routeLeg ? [{ text, leg: routeLeg.leg, ...convertToPixels(viewport, routeLeg.endPoint) }] : [],
  );
  const trackPoints = route.flatMap(({ points }) =>
    points.map((point) => convertToPixels(viewport, point)),
  );
  return (
    <>
      {route.map(({ points, segment, hold }, legIndex) => (
        <MapTrack
          key={legIndex}
          viewport={viewport}
          points={hold?.outline ?? points}
          color={segment === 'missed' ? colors.muted : colors.primary.text}
          width={segment === 'missed' || hold ? 2 : 3.5}
          isDashed={segment === 'missed'}
        />
      ))}
      {activeLeg && (
        <MapTrack
          viewport={viewport}
          points={activeLeg.points}
          color={colors.magenta.fill}
          width={4}
        />
      )}
      {listRunwayLines(data).map((points, index) => (
        <MapTrack
          key={index}
          viewport={viewport}
          points={points}
          color={colors.foreground}
          width={4}
        />
      ))}
      {fixes.map(({ text, leg, x, y }) =>
        leg.fix?.kind === 'runway' ? null : (
          <MapSymbol key={text} x={x} y={y} kind={getSymbolKind(leg)} />
        ),
      )}
      {positionTags(fixes, trackPoints, viewport).map((tag) => (
        <MapTag key={tag.text} {...tag} isActive={tag.text === activeLeg?.leg.fix?.ident} />
      ))}
    </>
  );
});
