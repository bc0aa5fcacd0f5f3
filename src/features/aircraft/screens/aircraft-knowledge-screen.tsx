import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DeferredContent } from '@/components/deferred-content';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { SourceGrade } from '@/content/aircraft-schema';
import type { ScreenProps } from '@/utils/navigation-types';

import { FigureTable } from '../components/figure-table';
import { HandbookLoader } from '../components/handbook-loader';
import { SourceCard } from '../components/source-card';
import { SpeedsCard } from '../components/speeds-card';

const SOURCE_TITLES: Record<SourceGrade, string> = {
  handbook: "These figures come from the manufacturer's handbook.",
  transcription: "These figures come from other people's copies of the handbook.",
  'school checklist':
    "These figures come from copies of the handbook and from a school's or club's own papers.",
};

export function AircraftKnowledgeScreen({
  route,
  navigation,
}: ScreenProps<'AircraftKnowledge'>): ReactElement {
  const { aircraftId } = route.params;
  return (
    <HandbookLoader aircraftId={aircraftId}>
      {({ name, Drawing }, handbook) => {
        const { grade, limits, fuel, systems } = handbook.knowledge;
        return (
          <Screen
            title={name}
            headerRight={<Drawing width={96} />}
            footer={
              <Button
                label="Quiz me"
                onPress={() => navigation.navigate('AircraftQuiz', { aircraftId })}
              />
            }
          >
            <SectionLabel title="Speeds" />
            <SpeedsCard handbook={handbook} />
            <SectionLabel title="Limits" />
            <FigureTable figures={limits} />
            <DeferredContent>
              <SectionLabel title="Fuel" />
              <FigureTable figures={fuel} />
              {systems.length > 0 && (
                <>
                  <SectionLabel title="Systems" />
                  <ListGroup>
                    {systems.map(({ label, text }) => (
                      <View key={label} accessible className="p-3">
                        <Text variant="strong">{label}</Text>
                        <Text variant="caption" tone="muted">
                          {text}
                        </Text>
                      </View>
                    ))}
                  </ListGroup>
                </>
              )}
              <SourceCard
                grade={grade}
                title={SOURCE_TITLES[grade]}
                notes={[handbook.limitations]}
              />
            </DeferredContent>
          </Screen>
        );
      }}
    </HandbookLoader>
  );
}
