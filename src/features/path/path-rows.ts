import type { CoursePath, PathNode, PathUnit } from './course-path';

/** The centre of each node of a unit, as a percentage of the path's width. */
const NODE_X_PERCENTS = [24, 42, 24, 60, 78, 60, 30];

interface UnitRow {
  type: 'unit';
  key: string;
  unit: PathUnit;
}

export interface NodeRow {
  type: 'node';
  key: string;
  unit: PathUnit;
  node: PathNode;
  isCurrent: boolean;
  xPercent: number;
  /** Absent at the start of a unit. */
  previousXPercent?: number;
  /** Absent at the end of a unit. */
  nextXPercent?: number;
}

export type PathRow = UnitRow | NodeRow;

function getXPercent(nodeIndex: number): number {
  return NODE_X_PERCENTS[nodeIndex % NODE_X_PERCENTS.length] ?? 50;
}

/** Counts the units before the current one, which the path collapses. */
export function countEarlierUnits({ units, currentNode }: CoursePath): number {
  return currentNode ? units.findIndex((unit) => unit.nodes.includes(currentNode)) : 0;
}

export function buildPathRows(
  { units, currentNode }: CoursePath,
  firstUnitIndex: number,
): PathRow[] {
  return units.slice(firstUnitIndex).flatMap((unit): PathRow[] => [
    { type: 'unit', key: `unit:${unit.id}`, unit },
    ...unit.nodes.map((node, nodeIndex): NodeRow => ({
      type: 'node',
      key: `${node.kind}:${node.subjectId}`,
      unit,
      node,
      isCurrent: node === currentNode,
      xPercent: getXPercent(nodeIndex),
      previousXPercent: nodeIndex > 0 ? getXPercent(nodeIndex - 1) : undefined,
      nextXPercent: nodeIndex < unit.nodes.length - 1 ? getXPercent(nodeIndex + 1) : undefined,
    })),
  ]);
}
