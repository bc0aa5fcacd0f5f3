import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';

import { describeGrade, type ElementResult, type ReadbackGrade } from '../grade-readback';

function ElementPill({ text, isHeard, isOptional }: ElementResult): ReactElement {
  if (isHeard)
    return (
      <Pill
        label={text}
        aria-label={`${text}, heard`}
        icon={Check}
        tone="success"
        size="large"
        className="max-w-full"
      />
    );
  return isOptional ? (
    <Pill
      label={text}
      aria-label={`${text}, optional`}
      icon={Minus}
      size="large"
      className="max-w-full"
    />
  ) : (
    <Pill
      label={text}
      aria-label={`${text}, missed`}
      icon={X}
      tone="danger"
      size="large"
      className="max-w-full"
    />
  );
}

export function ReadbackFeedback({
  grade,
  transcript,
}: {
  grade: ReadbackGrade;
  transcript: string;
}): ReactElement {
  return (
    <Card className="gap-3">
      <View>
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          tone={grade.passed ? 'success' : 'danger'}
        >
          {grade.passed ? 'Readback correct' : 'Readback incorrect'}
        </Text>
        <Text tone="muted">{describeGrade(grade)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {grade.elements.map((element) => (
          <ElementPill key={element.text} {...element} />
        ))}
      </View>
      <View>
        <Text variant="label" tone="muted">
          You said
        </Text>
        <Text>{transcript}</Text>
      </View>
    </Card>
  );
}
