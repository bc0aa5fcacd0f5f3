import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { OralBank } from '@/content/oral-schema';
import { useTestReportCodes, useWeakAreas } from '@/features/practice';
import { useProjection } from '@/sync';
import { createId } from '@/utils/create-id';
import { createSeededRandom } from '@/utils/random';
import { summarizeList } from '@/utils/summarize-list';

import { createTurn, type OralSession } from '../oral-session';
import { selectQuestions } from '../select-questions';
import { oralHistory } from '../stored-state';
import { ExaminerDrawing } from './examiner-drawing';

const QUESTION_COUNT_OPTIONS = [5, 10, 20].map((value) => ({ value, label: String(value) }));

interface OralBriefingProps {
  courseId: string;
  bank: OralBank;
  onStart: (session: OralSession) => void;
}

export function OralBriefing({ courseId, bank, onStart }: OralBriefingProps): ReactElement {
  const [questionCount, setQuestionCount] = useState(10);
  const weakAreas = useWeakAreas();
  const reportCodes = useTestReportCodes();
  const history = useProjection(oralHistory);
  if (!weakAreas || !reportCodes || !history) {
    return (
      <Screen title="Mock oral">
        <LoadingView />
      </Screen>
    );
  }

  const focus = {
    reportCodes,
    weakAreaCodes: weakAreas.map(({ code }) => code),
    resultsById: history.resultsById,
  };
  const lastPercent = history.lastPercentByCourse[courseId];

  function startSession(): void {
    const id = createId();
    const questions = selectQuestions(bank.questions, focus, questionCount, createSeededRandom(id));
    const turns = questions.map((question) => createTurn(question.id));
    onStart({ id, courseId, startedAt: new Date().toISOString(), turns, turnIndex: 0 });
  }

  return (
    <Screen title="Mock oral" footer={<Button label="Start the oral" onPress={startSession} />}>
      <ExaminerDrawing pose="wave" />
      <Text variant="title" className="text-center">
        Take a seat
      </Text>
      <Text tone="muted" className="text-center">
        I ask out loud and you answer by voice or text. Leave something out and I’ll follow up.
      </Text>
      <SectionLabel title="Questions" />
      <SegmentedControl
        label="Number of questions"
        options={QUESTION_COUNT_OPTIONS}
        value={questionCount}
        onChange={setQuestionCount}
      />
      <SectionLabel title="Where we start" />
      <ListGroup>
        <ListRow
          variant="plain"
          icon="memo"
          tone="violet"
          title="Your test report"
          subtitle={summarizeList(reportCodes) || 'Add its codes in Practice and I ask those first'}
        />
        <ListRow
          variant="plain"
          icon="bullseye"
          tone="danger"
          title="Weak areas"
          subtitle={
            summarizeList(
              weakAreas.map(({ title }) => title),
              ' · ',
            ) || 'None so far, so I ask across the course'
          }
        />
        {lastPercent !== undefined && (
          <ListRow
            variant="plain"
            icon="studio-microphone"
            title={`Last oral: ${lastPercent}%`}
            subtitle="What you missed comes back"
          />
        )}
      </ListGroup>
    </Screen>
  );
}
