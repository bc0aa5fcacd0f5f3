import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { formatHeading, formatVariation, formatWind } from '@/aviation';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { NumberField } from '@/components/number-field';
import { Screen } from '@/components/screen';
import { Stat } from '@/components/stat';
import { Text } from '@/components/text';
import { E6bButton } from '@/features/e6b';
import { useServices } from '@/services/services-context';

import { RoutePreview } from '../map/route-preview';
import {
  CELL_KEYS,
  CELLS,
  gradeLeg,
  type CellEntries,
  type CellGrade,
  type Givens,
} from './grade-leg';
import type { Leg } from './nav-log';

/** Leaves the first cells in view on a small phone. */
const MAP_HEIGHT = 150;

interface LegWorksheetProps {
  title: string;
  /** Shown above the leg. */
  legPicker: ReactElement;
  leg: Leg;
  givens: Givens;
  initialEntries: CellEntries;
  onChange: (entries: CellEntries) => void;
  nextAction: { label: string; onPress: () => void };
}

function describeError(entry: number | undefined): string {
  return entry === undefined ? 'Fill this in' : 'Check this one';
}

/** A whole screen, so that the verdict and its button stay pinned below the cells. */
export function LegWorksheet({
  title,
  legPicker,
  leg,
  initialEntries,
  onChange,
  nextAction,
  ...props
}: LegWorksheetProps): ReactElement {
  const { haptics } = useServices();
  // A weather refresh must not change the problem while the student works on it.
  const [{ givens, waypoints }] = useState({ givens: props.givens, waypoints: [leg.from, leg.to] });
  const [entries, setEntries] = useState(initialEntries);
  const [grades, setGrades] = useState<CellGrade[]>();
  const firstMistake = grades?.find(({ isCorrect }) => !isCorrect);
  const isSolved = grades !== undefined && !firstMistake;

  function checkEntries(): void {
    const nextGrades = gradeLeg(givens, entries);
    Keyboard.dismiss();
    haptics.play(nextGrades.every(({ isCorrect }) => isCorrect) ? 'success' : 'error');
    setGrades(nextGrades);
  }

  const givenTexts = {
    Course: `${formatHeading(givens.trueCourseDeg)}° true`,
    Distance: `${givens.distanceNm} NM`,
    Variation: formatVariation(givens.variationDeg),
    Wind: formatWind(givens).replace('° at ', '°/').replace(' kt', ''),
    TAS: `${givens.trueAirspeedKt} kt`,
    'Fuel flow': `${givens.fuelFlowGph} GPH`,
  };
  const footer = (
    <>
      {firstMistake && (
        <Notice
          tone="danger"
          title={`First mistake: ${CELLS[firstMistake.key].label.toLowerCase()}`}
          message={firstMistake.explanation}
        />
      )}
      {isSolved && (
        <Notice
          tone="success"
          title="Every cell is right"
          message="This leg is ready for the kneeboard."
        />
      )}
      {isSolved ? (
        <Button tone="success" {...nextAction} />
      ) : (
        <Button label="Check" onPress={checkEntries} />
      )}
    </>
  );
  return (
    <Screen title={title} headerRight={<E6bButton />} footer={footer}>
      {legPicker}
      <Card padding="none">
        <RoutePreview waypoints={waypoints} height={MAP_HEIGHT} />
        <View className="flex-row flex-wrap gap-2 px-4 py-3">
          {Object.entries(givenTexts).map(([label, value]) => (
            <Stat key={label} label={label} value={value} className="min-w-[30%] grow" />
          ))}
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-3">
        {CELL_KEYS.map((key) => {
          const grade = grades?.find((candidate) => candidate.key === key);
          return (
            <NumberField
              key={key}
              label={CELLS[key].label}
              suffix={CELLS[key].unit}
              placeholder={key === 'correction' ? 'Left is minus' : undefined}
              signed={key === 'correction'}
              maxLength={6}
              value={entries[key]}
              error={grade?.isCorrect === false ? describeError(entries[key]) : undefined}
              trailing={grade?.isCorrect && <Icon icon={CircleCheck} tone="success" size={20} />}
              className="grow basis-2/5"
              onChange={(value) => {
                setEntries({ ...entries, [key]: value });
                onChange({ ...entries, [key]: Number.isFinite(value) ? value : undefined });
                setGrades(undefined);
              }}
            />
          );
        })}
      </View>
      <Text variant="caption" tone="muted">
        Each cell is graded from your own earlier cells, so one slip counts once.
      </Text>
    </Screen>
  );
}
