import type { ReactElement } from 'react';

import { ColorIcon } from '@/components/color-icon';
import { GradientBanner } from '@/components/gradient-banner';
import { Screen } from '@/components/screen';
import type { ScreenProps } from '@/utils/navigation-types';

import { ToolGrid } from '../components/tool-grid';
import { TOOLS } from '../catalog';

export function E6bScreen({ navigation }: ScreenProps<'E6b'>): ReactElement {
  return (
    <Screen title="E6B">
      <GradientBanner
        tone="teal"
        overline="Flight computer"
        title={`${TOOLS.length} tools`}
        subtitle="Each shows the math and works offline"
        illustration={<ColorIcon name="abacus" size={64} />}
      />
      <ToolGrid onSelect={({ id }) => navigation.navigate('E6bTool', { toolId: id })} />
    </Screen>
  );
}
