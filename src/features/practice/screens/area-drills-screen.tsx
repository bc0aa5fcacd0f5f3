import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeferredItems } from '@/components/deferred-content';
import { ListRow } from '@/components/list-row';
import { ProgressRing } from '@/components/progress-ring';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { CourseLoader, type LoadedCourse } from '@/features/questions';
import { listAreaQuestions } from '@/study/area-questions';

import { countMastery } from '../mastery';

const TITLE = 'Drill an ACS area';
const VISIBLE_ROW_COUNT = 8;

function AreaDrills({ course, history }: LoadedCourse): ReactElement {
  const navigation = useNavigation();
  const areas = useDeferredItems(course.areas, VISIBLE_ROW_COUNT);
  const areaQuestions = listAreaQuestions(course);
  return (
    <Screen title={TITLE}>
      {areas.map(({ code, title }) => {
        const questions = areaQuestions.find(({ areaCode }) => areaCode === code)?.questions;
        const { masteredCount, slotCount } = countMastery(questions ?? [], history);
        return (
          <ListRow
            key={code}
            title={title}
            subtitle={`${masteredCount} of ${slotCount} mastered`}
            leading={
              <ProgressRing label="Mastered" size={52} value={masteredCount / slotCount}>
                <Text variant="caption" weight="black" tone="primary" maxFontSizeMultiplier={1.1}>
                  {code.split('.')[1]}
                </Text>
              </ProgressRing>
            }
            onPress={() => navigation.navigate('Drill', { areaCode: code })}
          />
        );
      })}
    </Screen>
  );
}

export function AreaDrillsScreen(): ReactElement {
  return (
    <CourseLoader title={TITLE}>{(loadedCourse) => <AreaDrills {...loadedCourse} />}</CourseLoader>
  );
}
