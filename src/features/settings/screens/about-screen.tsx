import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDeferredItems } from '@/components/deferred-content';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { useBundledData } from '@/content/bundled-data';
import { DOCUMENTS } from '@/content/documents';
import { LegalLinks } from '@/features/pro';
import { type CalendarDate, formatCalendarDate } from '@/utils/calendar-date';
import type { ScreenProps } from '@/utils/navigation-types';

const CURRENT_DOCUMENTS = DOCUMENTS.filter(({ superseded }) => !superseded);
const FIRST_FRAME_DOCUMENT_COUNT = 5;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { data: editions } = useBundledData<{ airportCycleDate: CalendarDate }>('editions');
  const documents = useDeferredItems(CURRENT_DOCUMENTS, FIRST_FRAME_DOCUMENT_COUNT);

  return (
    <Screen title="About Runup">
      <View className="items-center">
        <Mascot pose="reading" size={140} halo />
        <Text variant="title">Runup</Text>
        <Text variant="caption" tone="muted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <Notice
        tone="warning"
        title="Training only, not for navigation"
        message="Runup is not affiliated with the FAA. Fly by current official publications and your aircraft’s own handbook."
      />
      <LegalLinks />
      <SectionLabel title="Data editions" />
      {editions && (
        <ListRow
          icon="round-pushpin"
          tone="magenta"
          title="Airports and runways"
          subtitle={`FAA cycle of ${formatCalendarDate(editions.airportCycleDate)}`}
        />
      )}
      <ListGroup>
        {documents.map(({ id, shortTitle, edition }) => (
          <ListRow
            key={id}
            variant="plain"
            title={shortTitle}
            subtitle={edition}
            onPress={() => navigation.navigate('LibraryDocument', { doc: id })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
