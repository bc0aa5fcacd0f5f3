import type { ReactElement } from 'react';

import type { Schemas } from '@/api/schemas';
import { Card } from '@/components/card';
import type { ColorIconName } from '@/components/color-icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { TrendLine } from '@/components/trend-line';
import { TEST_PASS_PERCENT } from '@/study/scores';
import type { Tone } from '@/theme/colors';
import { formatCalendarDate } from '@/utils/calendar-date';

interface ResultListProps {
  results: Schemas['StudentResult'][];
  name: 'Test' | 'Checklist';
  icon: ColorIconName;
  passedLabel: string;
  failedLabel: string;
  failedTone: Tone;
}

function ResultList({
  results,
  name,
  icon,
  passedLabel,
  failedLabel,
  failedTone,
}: ResultListProps): ReactElement {
  if (results.length === 0)
    return (
      <ListRow icon={icon} tone="neutral" title="None yet" subtitle="Assign one as homework" />
    );
  return (
    <ListGroup>
      {results.map(({ id, title, date, scorePercent, passed }) => (
        <ListRow
          key={id}
          variant="plain"
          icon={icon}
          tone={passed ? 'success' : failedTone}
          title={title || name}
          subtitle={`${passed ? passedLabel : failedLabel} · ${formatCalendarDate(date, 'MMM d')}`}
          trailing={
            <Pill size="large" tone={passed ? 'success' : failedTone} label={`${scorePercent}%`} />
          }
        />
      ))}
    </ListGroup>
  );
}

export function StudentResults({
  detail: { tests, checklists },
}: {
  detail: Schemas['StudentDetail'];
}): ReactElement {
  return (
    <>
      <SectionLabel title="Timed tests" />
      {tests.length > 1 && (
        <Card>
          <TrendLine
            label="Test scores, oldest first"
            values={tests.map(({ scorePercent }) => scorePercent).reverse()}
            passMark={TEST_PASS_PERCENT}
          />
        </Card>
      )}
      <ResultList
        results={tests}
        name="Test"
        icon="stopwatch"
        passedLabel="Passed"
        failedLabel="Not passed"
        failedTone="danger"
      />
      <SectionLabel title="Checklists" />
      <ResultList
        results={checklists}
        name="Checklist"
        icon="clipboard"
        passedLabel="Faultless"
        failedLabel="With mistakes"
        failedTone="warning"
      />
    </>
  );
}
