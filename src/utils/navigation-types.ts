import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every route of the app. `src/app/routes.ts` fills it in from the features. */
type RootParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

/** A feature's screens by route name. Each is a function, so its module loads on first use. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: () => ComponentType<ScreenProps<Name>>;
};
