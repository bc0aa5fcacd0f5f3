import type { ScreenMap } from '@/utils/navigation-types';

import { CanIFlyScreen } from './screens/can-i-fly-screen';
import { CredentialsScreen } from './screens/credentials-screen';
import { EntryScreen } from './screens/entry-screen';
import { FleetScreen } from './screens/fleet-screen';
import { ImportScreen } from './screens/import-screen';
import { LogbookScreen } from './screens/logbook-screen';
import { TotalsScreen } from './screens/totals-screen';

export type LogbookParamList = {
  Logbook: undefined;
  LogEntry: { entryId?: string } | undefined;
  LogbookAircraft: undefined;
  LogbookImport: undefined;
  LogbookTotals: undefined;
  PilotCredentials: undefined;
  FlightCheck: undefined;
};

export const logbookScreens: ScreenMap<LogbookParamList> = {
  Logbook: () => LogbookScreen,
  LogEntry: () => EntryScreen,
  LogbookAircraft: () => FleetScreen,
  LogbookImport: () => ImportScreen,
  LogbookTotals: () => TotalsScreen,
  PilotCredentials: () => CredentialsScreen,
  FlightCheck: () => CanIFlyScreen,
};
