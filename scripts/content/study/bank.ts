import path from 'node:path';

import { z } from 'zod';

import { courseFileSchema, type CourseNote } from '@/content/course-schema';
import {
  lessonFileSchema,
  questionSchema,
  topicIdSchema,
  unitFileSchema,
  type BilingualText,
  type Question,
  type ResolvedCitation,
  type TopicId,
} from '@/content/study-schema';
import type { QuestionTemplate } from '@/content/template-schema';

import { memoizeByContext, type ContentContext, type ContentFile } from '../context';
import { loadDefaultExport } from '../files';
import { resolveCitation } from '../sources/citations';
import { expandTemplate, VARIANT_COUNT } from './templates';

export type CourseFile = ContentFile<z.infer<typeof courseFileSchema>>;
export type UnitFile = ContentFile<z.infer<typeof unitFileSchema>>;

/** A written question, or a template with its variants. */
export interface BankItem {
  id: string;
  file: string;
  isTemplate: boolean;
  source: ResolvedCitation;
  questions: [Question, ...Question[]];
}

export interface BankLesson {
  id: string;
  file: string;
  topic: TopicId;
  title: BilingualText;
  notes: CourseNote[];
  items: BankItem[];
}

export const loadCourseFiles = memoizeByContext((context): CourseFile[] =>
  context
    .readYamlDirectory('content/courses', courseFileSchema)
    .sort((a, b) => a.value.order - b.value.order),
);

export const loadUnitFiles = memoizeByContext((context): UnitFile[] =>
  context.readYamlDirectory('content/units', unitFileSchema),
);

function listBilingualTexts({ stem, explanation, choices }: Question): BilingualText[] {
  const choiceTexts = choices.flatMap(({ text, distractorRationale }) =>
    distractorRationale ? [text, distractorRationale] : [text],
  );
  return [stem, explanation, ...choiceTexts];
}

function createItem(context: ContentContext, item: Omit<BankItem, 'source'>): BankItem {
  const [question] = item.questions;
  const source = resolveCitation(context, question.source, {
    file: item.file,
    itemId: item.id,
    authoredTexts: listBilingualTexts(question).map(({ en }) => en),
  });
  return { ...item, source };
}

function readLessons(context: ContentContext): Map<string, BankLesson> {
  const lessons = new Map<string, BankLesson>();
  for (const { id, file, value } of context.readYamlDirectory(
    'content/lessons',
    lessonFileSchema,
  )) {
    const topic = context.validateValue(file, path.basename(path.dirname(file)), topicIdSchema);
    if (!topic) continue;
    if (lessons.has(id)) context.reportError(file, `lesson ID is also ${lessons.get(id)?.file}`);
    const notes = value.notes.map((note, index) => ({
      ...note,
      source: resolveCitation(context, note.source, {
        file,
        itemId: `notes.${index}`,
        authoredTexts: [note.text.en],
        note: { heading: note.heading, text: note.text },
      }),
    }));
    lessons.set(id, { id, file, topic, title: value.title, notes, items: [] });
  }
  return lessons;
}

function addQuestions(context: ContentContext, lessons: Map<string, BankLesson>): void {
  const questionFiles = context.readYamlDirectory('content/questions', z.array(questionSchema));
  for (const { id, file, value } of questionFiles) {
    const lesson = lessons.get(id);
    if (lesson?.file !== file.replace('/questions/', '/lessons/')) {
      context.reportError(file, 'no valid lesson file has the same path under content/lessons');
      continue;
    }
    for (const question of value) {
      lesson.items.push(
        createItem(context, { id: question.id, file, isTemplate: false, questions: [question] }),
      );
    }
  }
}

function addTemplates(context: ContentContext, lessons: Map<string, BankLesson>): void {
  // Subdirectories hold code that templates share.
  const templateFiles = context
    .listFiles('content/templates', '.ts')
    .filter((file) => path.dirname(file) === 'content/templates' && !file.endsWith('.test.ts'));
  for (const file of templateFiles) {
    const id = path.basename(file, '.ts');
    const template = loadDefaultExport<QuestionTemplate>(path.join(context.rootDirectory, file));
    const lesson = lessons.get(template.lesson);
    if (!lesson) context.reportError(file, `lesson "${template.lesson}" does not exist`);
    const variants = expandTemplate(id, template);
    if (variants.length < VARIANT_COUNT) {
      context.reportError(
        file,
        `has ${variants.length} distinct variants, expected ${VARIANT_COUNT}`,
      );
    }
    const [first, ...others] = context.validateValue(file, variants, z.array(questionSchema)) ?? [];
    if (!first) continue;
    const item = createItem(context, { id, file, isTemplate: true, questions: [first, ...others] });
    lesson?.items.push(item);
  }
}

/** Every lesson by ID, with its notes, questions and templates. */
export const loadLessons = memoizeByContext((context): Map<string, BankLesson> => {
  const lessons = readLessons(context);
  addQuestions(context, lessons);
  addTemplates(context, lessons);
  return lessons;
});
