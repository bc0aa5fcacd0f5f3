import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createLinePath } from '@/components/svg-geometry';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { Stage } from './draw-frame';
import { SideScenery } from './side-scenery';
import { TopScenery } from './top-scenery';

/** The ground and the planned track. The same `seed` always gives the same landscape. */
export function Scenery({ stage, seed }: { stage: Stage; seed: string }): ReactElement {
  const Ground = stage.layout.scene.view === 'top' ? TopScenery : SideScenery;
  return (
    <G>
      <Ground layout={stage.layout} seed={seed} />
      <Path
        d={createLinePath(stage.track)}
        stroke={paint.white}
        strokeWidth={2.4}
        strokeDasharray={[5, 6]}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
