import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { ProgressRing } from '@/components/progress-ring';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { getAcsAreaCode } from '@/content/acs-codes';
import { CourseLoader } from '@/features/questions';
import { groupBy } from '@/utils/group-by';
import type { ScreenProps } from '@/utils/navigation-types';

import { countMastery } from '../mastery';

const TITLE = 'Drill an ACS area';

export function AreaDrillsScreen({ navigation }: ScreenProps<'AreaDrills'>): ReactElement {
  return (
    <CourseLoader title={TITLE}>
      {({ course, history }) => {
        const questionsByArea = groupBy(Object.values(course.questions), ({ acsCode }) =>
          getAcsAreaCode(acsCode),
        );
        return (
          <Screen title={TITLE}>
            {course.areas.map(({ code, title }) => {
              const { masteredCount, slotCount } = countMastery(
                questionsByArea.get(code) ?? [],
                history,
              );
              return (
                <ListRow
                  key={code}
                  title={title}
                  subtitle={`${masteredCount} of ${slotCount} mastered`}
                  leading={
                    <ProgressRing label="Mastered" size={52} value={masteredCount / slotCount}>
                      <Text
                        variant="caption"
                        weight="black"
                        tone="primary"
                        maxFontSizeMultiplier={1.1}
                      >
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
      }}
    </CourseLoader>
  );
}
