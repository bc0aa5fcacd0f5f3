import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IdleContent } from '@/components/idle-content';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { ProgressPills } from '@/features/progress';
import { CourseLoader, type LoadedCourse } from '@/features/questions';
import { ReadinessCard } from '@/features/readiness';
import { KnowledgeTestRow, RunningTestCard } from '@/features/timed-tests';

import { ModeTiles, TopicTiles } from '../components/drill-tiles';
import { PracticePreloader } from '../components/practice-preloader';
import { ReviewDueCard } from '../components/review-due-card';
import { useDrillContext } from '../queries';

function OtherDrillRows(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow
        variant="plain"
        icon="magnifying-glass-tilted-left"
        title="Search the bank"
        subtitle="By word or ACS code"
        onPress={() => navigate('QuestionSearch')}
      />
      <ListRow
        variant="plain"
        icon="card-index-dividers"
        tone="warning"
        title="Drill an ACS area"
        subtitle="The areas that your examiner tests"
        onPress={() => navigate('AreaDrills')}
      />
      <ListRow
        variant="plain"
        icon="sun-behind-rain-cloud"
        tone="teal"
        title="Live weather drill"
        subtitle="Decode today's reports"
        onPress={() => navigate('WeatherDrill')}
      />
      <ListRow
        variant="plain"
        icon="page-facing-up"
        tone="violet"
        title="FAA test report"
        subtitle="Drill the codes that you missed"
        onPress={() => navigate('TestReport')}
      />
    </ListGroup>
  );
}

function OtherTestRows(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow
        variant="plain"
        icon="memo"
        tone="teal"
        title="Stage check"
        subtitle="The units you choose · timed"
        onPress={() => navigate('TestBriefing', { kind: 'stage' })}
      />
      <ListRow
        variant="plain"
        icon="pilot"
        tone="violet"
        title="Practice checkride"
        subtitle="Every ACS area · timed"
        onPress={() => navigate('TestBriefing', { kind: 'checkride' })}
      />
      <ListRow
        variant="plain"
        icon="chart-increasing"
        tone="success"
        title="Test history"
        subtitle="Past scores and your trend"
        onPress={() => navigate('TestHistory')}
      />
      <ListRow
        variant="plain"
        icon="tear-off-calendar"
        tone="magenta"
        title="Checkride countdown"
        subtitle="Your date and daily goal"
        onPress={() => navigate('Countdown')}
      />
      <ListRow
        variant="plain"
        icon="rocket"
        title="Placement test"
        subtitle="Skip the units you know"
        onPress={() => navigate('Placement')}
      />
    </ListGroup>
  );
}

function PracticeHub(loadedCourse: LoadedCourse): ReactElement {
  const context = useDrillContext(loadedCourse);
  return (
    <Screen header="large" title="Practice" headerRight={<ProgressPills showsXp={false} />}>
      <RunningTestCard />
      <ReadinessCard course={loadedCourse.course} />
      <ReviewDueCard showsWhenEmpty />
      <KnowledgeTestRow course={loadedCourse.course} />
      {context && <TopicTiles context={context} />}
      <SectionLabel title="More drills" />
      {context && <ModeTiles context={context} />}
      <OtherDrillRows />
      <SectionLabel title="More tests" />
      <OtherTestRows />
      <IdleContent>
        <PracticePreloader course={loadedCourse.course} />
      </IdleContent>
    </Screen>
  );
}

export function PracticeScreen(): ReactElement {
  return (
    <CourseLoader header="large" title="Practice">
      {(loadedCourse) => <PracticeHub {...loadedCourse} />}
    </CourseLoader>
  );
}
