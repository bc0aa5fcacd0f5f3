import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { SectionLabel } from '@/components/section-label';

import type { Suggestion } from '../suggestions';

interface ChatWelcomeProps {
  suggestions: Suggestion[];
  onAsk: (question: string) => void;
}

export function ChatWelcome({ suggestions, onAsk }: ChatWelcomeProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingVertical: 4 }}
    >
      <GradientBanner
        title="Ask me about flying"
        subtitle="I answer from your lessons and the FAA’s books, and show you the page. English or Spanish."
        illustration={<Mascot pose="reading" size={112} />}
      />
      <SectionLabel title="Try one" />
      <ListGroup>
        {suggestions.map(({ icon, question }) => (
          <ListRow
            key={question}
            variant="plain"
            icon={icon}
            title={question}
            onPress={() => onAsk(question)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}
