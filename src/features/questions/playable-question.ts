import type { CourseQuestion } from '@/content/course-schema';
import type { ChoiceKey, Citation, TopicId } from '@/content/study-schema';
import type { Answer } from '@/features/progress';
import { createSeededRandom, shuffleItems } from '@/utils/random';

export type Language = 'en' | 'es';

/** Text without `es` is shown in English in either language. */
export interface LocalizedText {
  en: string;
  es?: string;
}

export interface PlayableChoice {
  key: ChoiceKey;
  text: LocalizedText;
  distractorRationale?: LocalizedText;
}

/** What the question views need. A `CourseQuestion` is one, and a feature can build its own. */
export interface PlayableQuestion {
  id: string;
  stem: LocalizedText;
  choices: readonly PlayableChoice[];
  correctKey: ChoiceKey;
  explanation: LocalizedText;
  figure?: CourseQuestion['figure'];
  source?: Pick<Citation, 'doc' | 'locator'>;
  /** Names a source that the Library does not hold, such as an aircraft handbook. */
  sourceText?: string;
  acsCode?: string;
  topic?: TopicId;
  /** Present on questions of the bank, which are the only ones that can be bookmarked. */
  lessonId?: string;
}

export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}

/** The English that is shown under a translation, or `undefined` when there is no translation. */
export function getEnglishCaption(text: LocalizedText, language: Language): string | undefined {
  return localizeText(text, language) === text.en ? undefined : text.en;
}

/** The same `seed` gives the same order, so a resumed or reviewed attempt looks the same. */
export function shuffleChoices(question: PlayableQuestion, seed: string): PlayableChoice[] {
  return shuffleItems(createSeededRandom(`${seed}:${question.id}`), question.choices);
}

export function gradeAnswer(question: PlayableQuestion, chosenKey: ChoiceKey | null): Answer {
  return {
    questionId: question.id,
    chosenKey,
    correct: chosenKey === question.correctKey,
    acsCode: question.acsCode,
  };
}
