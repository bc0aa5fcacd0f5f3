import type { NavigatorScreenParams } from '@react-navigation/native';

import { type AircraftParamList, aircraftScreens } from '@/features/aircraft';
import { type ApproachesParamList, approachesScreens } from '@/features/approaches';
import { type BotParamList, botScreens } from '@/features/bot';
import { type ChecklistsParamList, checklistsScreens } from '@/features/checklists';
import { type CommunityParamList, communityScreens } from '@/features/community';
import { type E6bParamList, e6bScreens } from '@/features/e6b';
import { type GameParamList, gameScreens } from '@/features/game';
import { type InstructorParamList, instructorScreens } from '@/features/instructor';
import { type LibraryParamList, libraryScreens } from '@/features/library';
import { type LogbookParamList, logbookScreens } from '@/features/logbook';
import { type ManeuversParamList, maneuversScreens } from '@/features/maneuvers';
import { type OralParamList, oralScreens } from '@/features/oral';
import { type PathParamList, pathScreens } from '@/features/path';
import { type PlanningParamList, planningScreens } from '@/features/planning';
import { type PracticeParamList, practiceScreens } from '@/features/practice';
import { type ProParamList, proScreens } from '@/features/pro';
import { type ScenariosParamList, scenariosScreens } from '@/features/scenarios';
import { type SettingsParamList, settingsScreens } from '@/features/settings';
import { type UploadsParamList, uploadsScreens } from '@/features/uploads';
import { type WeatherParamList, weatherScreens } from '@/features/weather';

export type TabParamList = Record<'Path' | 'Practice' | 'Checklists' | 'Fly' | 'More', undefined>;

export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AircraftParamList &
  ApproachesParamList &
  BotParamList &
  ChecklistsParamList &
  CommunityParamList &
  E6bParamList &
  GameParamList &
  InstructorParamList &
  LibraryParamList &
  LogbookParamList &
  ManeuversParamList &
  OralParamList &
  PathParamList &
  PlanningParamList &
  PracticeParamList &
  ProParamList &
  ScenariosParamList &
  SettingsParamList &
  UploadsParamList &
  WeatherParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges with the library's.
    interface RootParamList extends AppParamList {}
  }
}

export const featureScreens = {
  ...aircraftScreens,
  ...approachesScreens,
  ...botScreens,
  ...checklistsScreens,
  ...communityScreens,
  ...e6bScreens,
  ...gameScreens,
  ...instructorScreens,
  ...libraryScreens,
  ...logbookScreens,
  ...maneuversScreens,
  ...oralScreens,
  ...pathScreens,
  ...planningScreens,
  ...practiceScreens,
  ...proScreens,
  ...scenariosScreens,
  ...settingsScreens,
  ...uploadsScreens,
  ...weatherScreens,
};
