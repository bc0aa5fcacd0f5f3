import type { ScreenMap } from '@/utils/navigation-types';

import { FlightCheckScreen } from './screens/flight-check-screen';
import { PilotCredentialsScreen } from './screens/pilot-credentials-screen';
import { LogEntryScreen } from './screens/log-entry-screen';
import { LogbookAircraftScreen } from './screens/logbook-aircraft-screen';
import { LogbookImportScreen } from './screens/logbook-import-screen';
import { LogbookScreen } from './screens/logbook-screen';
import { LogbookTotalsScreen } from './screens/logbook-totals-screen';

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
  LogEntry: () => LogEntryScreen,
  LogbookAircraft: () => LogbookAircraftScreen,
  LogbookImport: () => LogbookImportScreen,
  LogbookTotals: () => LogbookTotalsScreen,
  PilotCredentials: () => PilotCredentialsScreen,
  FlightCheck: () => FlightCheckScreen,
};
