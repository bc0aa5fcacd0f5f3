import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BotBubble, UserBubble } from '@/components/chat-bubbles';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { findAircraft } from '@/features/aircraft';
import { SourceLink } from '@/features/library';

import type { Exchange } from '../chat-history';
import { AnswerTable } from './answer-table';

function AircraftLink({ aircraftId }: { aircraftId: string }): ReactElement | null {
  const navigation = useNavigation();
  const aircraft = findAircraft(aircraftId);
  if (!aircraft) return null;
  return (
    <ListRow
      title={aircraft.name}
      subtitle="Limits and source"
      icon={aircraft.category === 'helicopter' ? 'helicopter' : 'small-airplane'}
      onPress={() => navigation.navigate('AircraftKnowledge', { aircraftId })}
    />
  );
}

export function ExchangeView({ exchange }: { exchange: Exchange }): ReactElement {
  const { question, kind, title, answer, citations, aircraftIds = [] } = exchange;
  return (
    <View className="gap-3 pb-4">
      <UserBubble text={question} />
      <BotBubble pose={kind === 'declined' ? 'sad' : 'reading'}>
        {kind === 'quotation' && <Pill label="FAA’s words" tone="teal" className="self-start" />}
        {kind === 'study' && title ? (
          <Text variant="label" tone="muted">
            Closest match
          </Text>
        ) : null}
        {title ? <Text variant="strong">{title}</Text> : null}
        {kind === 'metar' || kind === 'aircraft' ? (
          <AnswerTable kind={kind} text={answer} />
        ) : (
          <Text selectable>{answer}</Text>
        )}
        {kind === 'declined' && (
          <Text variant="caption" tone="muted">
            This one didn’t count as a question.
          </Text>
        )}
      </BotBubble>
      <View className="ml-12 gap-2 pl-1">
        {citations.map((citation) => (
          <SourceLink key={`${citation.doc} ${citation.locator}`} citation={citation} />
        ))}
        {aircraftIds.map((aircraftId) => (
          <AircraftLink key={aircraftId} aircraftId={aircraftId} />
        ))}
      </View>
    </View>
  );
}
