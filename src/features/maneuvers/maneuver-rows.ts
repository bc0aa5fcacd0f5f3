import type { ManeuverGroup, ManeuverSummary } from '@/content/maneuver-schema';
import { groupBy } from '@/utils/group-by';

export type ManeuverCategory = 'airplane' | 'helicopter';

export const COLUMN_COUNT = 2;

const GROUP_TITLES: Record<ManeuverGroup, string> = {
  'takeoffs-and-landings': 'Takeoffs and landings',
  turns: 'Turns and ground reference',
  stalls: 'Slow flight and stalls',
  emergencies: 'Emergencies',
  commercial: 'Commercial',
  multiengine: 'Multiengine',
  hovering: 'Hovering',
  'takeoffs-and-approaches': 'Takeoffs and approaches',
  performance: 'Quick stop and autorotations',
};

export interface ManeuverRow {
  /** Set on the first row of a group. */
  heading?: string;
  maneuvers: ManeuverSummary[];
}

function getCategory({ animation }: ManeuverSummary): ManeuverCategory {
  return animation.aircraft === 'helicopter' ? 'helicopter' : 'airplane';
}

export function listManeuverRows(
  maneuvers: ManeuverSummary[],
  category: ManeuverCategory,
): ManeuverRow[] {
  const shownManeuvers = maneuvers.filter((maneuver) => getCategory(maneuver) === category);
  return [...groupBy(shownManeuvers, ({ group }) => group)].flatMap(([group, members]) =>
    Array.from({ length: Math.ceil(members.length / COLUMN_COUNT) }, (_, rowIndex) => ({
      heading: rowIndex === 0 ? GROUP_TITLES[group] : undefined,
      maneuvers: members.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
    })),
  );
}
