import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { EmptyView, LockedView } from '@/components/state-views';
import type { Handbook, Procedure } from '@/content/aircraft-schema';
import { HandbookLoader, type Aircraft } from '@/features/aircraft';
import { useProAccess } from '@/features/pro';

import { isFreeProcedure } from '../rules/free-procedures';

export interface LoadedProcedure {
  aircraft: Aircraft;
  handbook: Handbook;
  procedure: Procedure;
}

interface ProcedureLoaderProps {
  aircraftId: string;
  procedureId: string;
  /** Assigned homework is never locked. */
  isHomework?: boolean;
  children: (loaded: LoadedProcedure) => ReactElement;
}

/** Renders a whole screen until the procedure is loaded and the user may open it. */
export function ProcedureLoader({
  aircraftId,
  procedureId,
  isHomework,
  children,
}: ProcedureLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { isUnlocked, requirePro } = useProAccess('allChecklists');
  return (
    <HandbookLoader aircraftId={aircraftId}>
      {(aircraft, handbook) => {
        const procedure = handbook.procedures.find(({ id }) => id === procedureId);
        if (!procedure) {
          return (
            <Screen title={aircraft.name}>
              <EmptyView
                pose="thinking"
                title="Checklist not found"
                message="This aircraft doesn't have that checklist."
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            </Screen>
          );
        }
        if (isUnlocked || isHomework || isFreeProcedure(procedure))
          return children({ aircraft, handbook, procedure });
        return (
          <Screen title={procedure.title}>
            <LockedView
              title="Train every emergency"
              message={`Engine and power failures are free. Pro opens all ${handbook.procedures.length} checklists of the ${aircraft.name}, and those of every other aircraft.`}
              preview={
                <View className="items-center rounded-banner bg-primary-tint py-6">
                  <aircraft.Drawing width={260} />
                </View>
              }
              onUnlock={() => requirePro()}
            />
          </Screen>
        );
      }}
    </HandbookLoader>
  );
}
