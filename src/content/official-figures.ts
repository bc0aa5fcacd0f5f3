import figureSizes from '@generated/official-figures.json';

import { getBundledFile } from './bundled-data';
import { getOfficialFigureKey, type OfficialFigureReference } from './official-figure-key';

export interface OfficialFigureImage {
  /** A Metro asset ID, usable as an expo-image source. */
  source: number;
  width: number;
  height: number;
}

const SIZES_BY_KEY: Partial<Record<string, { width: number; height: number }>> = figureSizes;

/** Undefined when the app was built without the supplement's images. */
export function getOfficialFigure(
  figure: OfficialFigureReference,
): OfficialFigureImage | undefined {
  const key = getOfficialFigureKey(figure);
  const source = getBundledFile(`figures/${key}.webp`);
  const size = SIZES_BY_KEY[key];
  return source !== undefined && size ? { source, ...size } : undefined;
}
