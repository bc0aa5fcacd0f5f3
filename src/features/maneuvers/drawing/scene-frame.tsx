import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { DeferredContent } from '@/components/deferred-content';
import type { FlightAnimation } from '@/content/flight-schema';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { SCENE_HEIGHT, SCENE_WIDTH } from './scene-layout';

interface SceneFrameProps extends Omit<ViewProps, 'style'> {
  scene: FlightAnimation['scene'];
}

/** A box with the scene's proportions and background colour. Its children mount after the first frame. */
export function SceneFrame({ scene, children, ...viewProps }: SceneFrameProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={{
        aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
        overflow: 'hidden',
        backgroundColor: scene.view === 'top' ? paint.grass : paint.skyPale,
      }}
    >
      <DeferredContent>{children}</DeferredContent>
    </View>
  );
}
