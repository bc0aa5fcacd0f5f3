import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';
import type { ScreenProps } from '@/utils/navigation-types';

import { ToolView } from '../components/tool-view';
import { TOOLS } from '../catalog';

export function ToolScreen({ route, navigation }: ScreenProps<'E6bTool'>): ReactElement {
  const tool = TOOLS.find(({ id }) => id === route.params.toolId);
  return (
    <Screen title={tool?.title ?? 'E6B'}>
      {tool ? (
        <ToolView tool={tool} />
      ) : (
        <EmptyView
          pose="thinking"
          title="Tool not found"
          message="This version of Runup doesn't have that tool."
          action={{ label: 'See all tools', onPress: () => navigation.replace('E6b') }}
        />
      )}
    </Screen>
  );
}
