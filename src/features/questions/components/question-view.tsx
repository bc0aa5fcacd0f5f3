import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureCard } from '@/components/figures/figure-card';
import { OptionCard } from '@/components/option-card';
import type { ChoiceKey } from '@/content/study-schema';

import {
  getEnglishCaption,
  type Language,
  localizeText,
  type PlayableQuestion,
  shuffleChoices,
} from '../playable-question';
import { TranslatedText } from './translated-text';

const CHOICE_LETTERS = ['A', 'B', 'C'];

interface QuestionViewProps {
  question: PlayableQuestion;
  language: Language;
  /** Fixes the order of the choices. */
  shuffleSeed: string;
  chosenKey: ChoiceKey | null;
  /** Marks the correct and the chosen answer, and ignores presses. */
  isGraded?: boolean;
  onChoose?: (key: ChoiceKey) => void;
}

/** The stem, figure and choices of one question. */
export function QuestionView({
  question,
  language,
  shuffleSeed,
  chosenKey,
  isGraded = false,
  onChoose,
}: QuestionViewProps): ReactElement {
  function getResult(key: ChoiceKey): 'correct' | 'incorrect' | undefined {
    if (!isGraded) return undefined;
    if (key === question.correctKey) return 'correct';
    return key === chosenKey ? 'incorrect' : undefined;
  }

  return (
    <View className="gap-3">
      <TranslatedText
        testID="question-stem"
        role="heading"
        variant="heading"
        text={question.stem}
        language={language}
      />
      {question.figure && <FigureCard figure={question.figure} />}
      <View role="radiogroup" className="gap-3">
        {shuffleChoices(question, shuffleSeed).map(({ key, text }, index) => (
          <OptionCard
            key={key}
            letter={CHOICE_LETTERS[index]}
            title={localizeText(text, language)}
            subtitle={getEnglishCaption(text, language)}
            selected={key === chosenKey}
            result={getResult(key)}
            disabled={isGraded}
            onPress={() => onChoose?.(key)}
          />
        ))}
      </View>
    </View>
  );
}
