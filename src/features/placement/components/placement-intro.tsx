import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

import { PLACEMENT_QUESTION_COUNT } from '../placement';

interface PlacementIntroProps {
  onStart: () => void;
  onDecline: () => void;
}

export function PlacementIntro({ onStart, onDecline }: PlacementIntroProps): ReactElement {
  return (
    <Screen
      header="none"
      contentClassName="justify-center"
      footer={
        <>
          <Button label="Take the placement test" onPress={onStart} />
          <Button label="Not now" variant="ghost" onPress={onDecline} />
        </>
      }
    >
      <View className="items-center gap-1 pb-2 pt-4">
        <Mascot pose="thinking" size={160} halo />
        <Text role="heading" variant="title" className="mt-2 text-center">
          Already know some of this?
        </Text>
        <Text tone="muted" className="text-center">
          Find your starting point on the path.
        </Text>
      </View>
      <ListGroup>
        <ListRow
          variant="plain"
          icon="bullseye"
          title={`${PLACEMENT_QUESTION_COUNT} questions, no clock`}
          subtitle="They adapt to your answers."
        />
        <ListRow
          variant="plain"
          icon="rocket"
          tone="violet"
          title="Skip the units you know"
          subtitle="They stay open if you want them later."
        />
      </ListGroup>
    </Screen>
  );
}
