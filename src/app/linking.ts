import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { toKebabCase } from '@/utils/to-kebab-case';

import { type AppParamList, featureScreens } from './routes';

/** `runup://library-reader?doc=AIM&locator=3-2-3` opens the route `LibraryReader`. */
export function createLinkingOptions(): LinkingOptions<AppParamList> {
  const featurePaths = Object.keys(featureScreens).map((name) => [name, toKebabCase(name)]);
  return {
    prefixes: ['runup://', createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        ...Object.fromEntries(featurePaths),
        Tabs: {
          screens: {
            Path: '',
            Practice: 'practice',
            Checklists: 'checklists',
            Fly: 'fly',
            More: 'more',
          },
        },
      },
    },
  };
}
