import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import type { ScreenProps } from '@/utils/navigation-types';

import { ProcedureCard } from '../components/procedure-card';
import { ProcedureLoader, type LoadedProcedure } from '../components/procedure-loader';
import { ProcedureRecall } from '../components/procedure-recall';
import { ProcedureSource } from '../components/procedure-source';
import { RunBriefing, type RunOptions } from '../components/run-briefing';

const MODE_OPTIONS = [
  { value: 'read', label: 'Read' },
  { value: 'recall', label: 'Recall' },
  { value: 'run', label: 'Run' },
] as const;

interface ProcedureModesProps {
  loaded: LoadedProcedure;
  params: ScreenProps<'Checklist'>['route']['params'];
}

function ProcedureModes({ loaded, params }: ProcedureModesProps): ReactElement {
  const navigation = useNavigation();
  const { aircraft, handbook, procedure } = loaded;
  const availability = {
    read: true,
    recall: procedure.steps.length > 0,
    run: procedure.run !== undefined,
  };
  const modeOptions = MODE_OPTIONS.filter(({ value }) => availability[value]);
  const [mode, setMode] = useState(params.mode && availability[params.mode] ? params.mode : 'read');
  const [runOptions, setRunOptions] = useState<RunOptions>({ mode: 'guided', scenarioIndex: 0 });

  return (
    <Screen
      headerCenter={
        <View>
          <Text role="heading" variant="subheading">
            {procedure.title}
          </Text>
          <Text variant="small" tone="muted">
            {aircraft.name}
          </Text>
        </View>
      }
      footer={
        mode === 'run' && (
          <Button
            label="Start the run"
            onPress={() => navigation.navigate('ChecklistRun', { ...params, ...runOptions })}
          />
        )
      }
    >
      {modeOptions.length > 1 && (
        <SegmentedControl label="Mode" options={modeOptions} value={mode} onChange={setMode} />
      )}
      {mode === 'read' && <ProcedureCard procedure={procedure} />}
      {mode === 'recall' && <ProcedureRecall {...loaded} />}
      {mode === 'run' && procedure.run && (
        <RunBriefing
          handbook={handbook}
          run={procedure.run}
          options={runOptions}
          onChange={setRunOptions}
        />
      )}
      {mode !== 'recall' && <ProcedureSource handbook={handbook} procedure={procedure} />}
    </Screen>
  );
}

export function ChecklistScreen({ route: { params } }: ScreenProps<'Checklist'>): ReactElement {
  return (
    <ProcedureLoader {...params}>
      {(loaded) => (
        <ProcedureModes
          key={`${params.aircraftId}/${params.procedureId}`}
          loaded={loaded}
          params={params}
        />
      )}
    </ProcedureLoader>
  );
}
