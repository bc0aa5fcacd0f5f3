import type { ScreenMap } from '@/utils/navigation-types';

import { E6bScreen } from './screens/e6b-screen';
import { ToolScreen } from './screens/tool-screen';

export type E6bParamList = { E6b: undefined; E6bTool: { toolId: string } };

export const e6bScreens: ScreenMap<E6bParamList> = {
  E6b: () => E6bScreen,
  E6bTool: () => ToolScreen,
};
