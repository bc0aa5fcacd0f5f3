import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PressableCard } from '@/components/card';
import type { Course } from '@/content/course-schema';
import { useProAccess } from '@/features/pro';
import { AreaBar } from '@/features/progress';

import { useReadiness } from '../queries';
import { describeReadiness } from '../readiness';
import { ReadinessHeadline } from './readiness-headline';

const SHOWN_AREA_COUNT = 3;
const LOCKED_DESCRIPTION = {
  verdict: 'Am I ready?',
  advice: 'See each ACS area and your predicted score',
};

/** The summary, with the weakest areas. It opens the Readiness screen. */
export function ReadinessCard({ course }: { course: Course }): ReactElement | null {
  const navigation = useNavigation();
  const { isUnlocked } = useProAccess('readiness');
  const readiness = useReadiness(course);
  if (!readiness) return null;

  const description = isUnlocked ? describeReadiness(readiness) : LOCKED_DESCRIPTION;
  const areas = isUnlocked ? readiness.ratedAreas.slice(0, SHOWN_AREA_COUNT) : [];
  return (
    <PressableCard
      label={`Readiness, ${description.verdict}, ${description.advice}`}
      padding="compact"
      contentClassName="gap-2"
      onPress={() => navigation.navigate('Readiness')}
    >
      <ReadinessHeadline
        {...description}
        isLocked={!isUnlocked}
        percent={isUnlocked ? readiness.percent : undefined}
      />
      {areas.map(({ code, title, percent }) => (
        <AreaBar key={code} title={title} percent={percent} />
      ))}
    </PressableCard>
  );
}
