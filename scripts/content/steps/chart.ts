import path from 'node:path';

import type { ChartData } from '@/content/chart-schema';

import { createBaseMapShapes } from '../chart/base-map';
import { mergeTiles } from '../chart/merge-tiles';
import { readSheets } from '../chart/sectional-sheets';
import type { ContentStep } from '../context';

const step: ContentStep = {
  async compile(context) {
    const { outputs, rootDirectory } = context;
    const sectionalDirectory = context.findReferenceFile('navdata/sectional');
    const sources = sectionalDirectory ? readSheets(sectionalDirectory) : [];
    const chart: ChartData = {
      shapes: createBaseMapShapes(rootDirectory),
      sheets: sources.map(({ sheet }) => sheet),
    };
    outputs.writeAppData('chart', chart);

    const tiles = sources.flatMap((source) => source.tiles);
    const inputPaths = [
      ...tiles.map(({ filePath }) => filePath),
      path.join(__dirname, '../chart/merge-tiles.ts'),
    ];
    await outputs.writeCached('sectional-tiles', inputPaths, () =>
      mergeTiles(tiles, (fileName, image) => outputs.writeAppFile(fileName, image)),
    );
  },
};

export default step;
