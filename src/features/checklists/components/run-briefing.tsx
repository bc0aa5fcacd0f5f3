import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OptionCard } from '@/components/option-card';
import { SectionLabel } from '@/components/section-label';
import type { Handbook, ProcedureRun } from '@/content/aircraft-schema';

import { formatBand } from '../format-band';

export interface RunOptions {
  mode: 'guided' | 'test';
  scenarioIndex: number;
}

interface RunBriefingProps {
  handbook: Handbook;
  run: ProcedureRun;
  options: RunOptions;
  onChange: (options: RunOptions) => void;
}

export function RunBriefing({ handbook, run, options, onChange }: RunBriefingProps): ReactElement {
  const flyingInstruction = handbook.rotor
    ? 'Lower the collective to speed the rotor up, and raise it to slow the rotor down.'
    : 'Drag the controls down to slow, and up to speed up.';
  return (
    <>
      <OptionCard
        icon="compass"
        title="Guided"
        subtitle="The next control lights up"
        selected={options.mode === 'guided'}
        onPress={() => onChange({ ...options, mode: 'guided' })}
      />
      <OptionCard
        icon="stopwatch"
        title="Test"
        subtitle="No hints, and it counts"
        selected={options.mode === 'test'}
        onPress={() => onChange({ ...options, mode: 'test' })}
      />
      {run.scenarios && (
        <>
          <SectionLabel title="What happens" />
          <View className="flex-row flex-wrap gap-2">
            {run.scenarios.map(({ title }, scenarioIndex) => (
              <Chip
                key={title}
                label={title}
                selected={scenarioIndex === options.scenarioIndex}
                onPress={() => onChange({ ...options, scenarioIndex })}
              />
            ))}
          </View>
        </>
      )}
      <SectionLabel title="Briefing" />
      <ListGroup>
        {run.band && (
          <ListRow
            variant="plain"
            icon="joystick"
            title={`Hold ${formatBand(handbook, run.band)}`}
            subtitle={`${flyingInstruction} More than 3 seconds outside is a deviation.`}
          />
        )}
        <ListRow
          variant="plain"
          icon="control-knobs"
          tone="violet"
          title="Set each control in order"
          subtitle="Tap it, then pick its position, even if it is already there."
        />
        <ListRow
          variant="plain"
          icon="speaking-head"
          tone="teal"
          title="Call out the rest"
          subtitle="Steps without a switch are under Call out."
        />
        {run.setup && (
          <ListRow
            variant="plain"
            icon="clipboard"
            tone="warning"
            title="Your situation"
            subtitle={run.setup}
          />
        )}
      </ListGroup>
    </>
  );
}
