import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { getBundledFile } from '@/content/bundled-data';
import { getTileFileName } from '@/content/chart-schema';

import { listVisibleTiles, projectToScreen, type Camera, type Size } from './camera';

/** Hides the seams that rounding to device pixels leaves between tiles. */
const TILE_OVERLAP = 0.5;

export function SectionalLayer({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  return (
    <>
      {listVisibleTiles(camera, size).map(({ zoom, column, row }) => {
        const fileName = getTileFileName(zoom, column, row);
        const source = getBundledFile(fileName);
        if (source === undefined) return null;
        const { x, y } = projectToScreen(camera, size, {
          x: column / 2 ** zoom,
          y: row / 2 ** zoom,
        });
        const length = camera.scale / 2 ** zoom + TILE_OVERLAP;
        return (
          <Image
            key={fileName}
            source={source}
            allowDownscaling={false}
            style={{ position: 'absolute', left: x, top: y, width: length, height: length }}
          />
        );
      })}
    </>
  );
}
