import type { ScreenMap } from '@/utils/navigation-types';

import { MockOralScreen } from './screens/mock-oral-screen';

export type OralParamList = { MockOral: undefined };

export const oralScreens: ScreenMap<OralParamList> = { MockOral: () => MockOralScreen };
