import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { ContentContext } from '../context';
import copiedTextStep from '../steps/copied-text';
import libraryStep from '../steps/library';
import studyStep from '../steps/study';

export const SOURCE_TEXT =
  'No person may begin a flight in an airplane under VFR conditions unless there is enough fuel to fly, at night, for at least 45 minutes.';

const SUBJECTS = ['alpha', 'bravo', 'charlie', 'delta', 'echo', 'foxtrot', 'golf', 'hotel'];
const LESSON_IDS = ['first', 'second', 'third'];
const source = { doc: '14 CFR 91', locator: '91.151', keyTerms: ['45 minutes'] };

export const translate = (en: string) => ({ en, es: `es ${en}` });

export function createQuestion(id: string, overrides: object = {}) {
  return {
    id,
    acsCodes: ['PA.I.D.K3c'],
    difficulty: 1,
    source,
    stem: translate(`Question ${id}?`),
    correctKey: 'A',
    choices: [
      { key: 'A', text: translate('45') },
      { key: 'B', text: translate('30'), distractorRationale: translate('Day.') },
      { key: 'C', text: translate('20'), distractorRationale: translate('Rotorcraft.') },
    ],
    explanation: translate('Night.'),
    ...overrides,
  };
}

export function createCourseFile(overrides: object = {}) {
  return {
    title: 'Private',
    shortTitle: 'Private',
    published: true,
    order: 1,
    certificate: 'private',
    category: 'airplane',
    acsDoc: 'FAA-S-ACS-6C',
    acsPrefixes: ['PA'],
    areas: { 'PA.I': 'Preflight Preparation' },
    tests: [],
    ...overrides,
  };
}

export function createDocumentEntry(overrides: object = {}) {
  return {
    doc: '14 CFR 91',
    id: '14-cfr-91',
    shelf: 'regulations',
    title: 'General Operating and Flight Rules',
    shortTitle: '14 CFR 91',
    edition: 'test',
    url: 'http://127.0.0.1/part-91',
    locatorKind: 'section',
    textFile: 'part-91.jsonl',
    ...overrides,
  };
}

export const formatLines = (...records: object[]) =>
  records.map((record) => JSON.stringify(record)).join('\n');

const temporaryDirectories: string[] = [];
afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Writes `files` to a temporary directory. A value that is not a string is written as YAML. */
export function createDirectory(files: Record<string, unknown> = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'runup-content-'));
  temporaryDirectories.push(directory);
  for (const [file, value] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(
      path.join(directory, file),
      typeof value === 'string' ? value : stringify(value, { aliasDuplicateObjects: false }),
    );
  }
  return directory;
}

function createContext(rootDirectory: string) {
  return new ContentContext({
    rootDirectory,
    referenceDirectory: path.join(rootDirectory, 'data'),
    isDryRun: false,
  });
}

interface FixtureOptions {
  /** Added to the first lesson. */
  questions?: object[];
  files?: Record<string, unknown>;
  hasFaaData?: boolean;
}

/** Compiles and checks a valid course of three lessons, changed by `options`. */
export async function compileFixture({
  questions = [],
  files = {},
  hasFaaData = true,
}: FixtureOptions = {}) {
  const note = { heading: translate('Reserve'), text: translate('Carry more at night.'), source };
  const lessonFiles = LESSON_IDS.flatMap((lessonId) => [
    [
      `content/lessons/regulations/${lessonId}.yaml`,
      { title: translate(lessonId), notes: [note, note, note] },
    ],
    [
      `content/questions/regulations/${lessonId}.yaml`,
      [
        ...SUBJECTS.map((subject) => createQuestion(`${lessonId}-${subject}`)),
        ...(lessonId === 'first' ? questions : []),
      ],
    ],
  ]);
  const element = {
    code: 'PA.I.D.K3c',
    task_title: 'Cross-Country Flight Planning',
    kind: 'knowledge',
    text: 'Fuel',
    archived: false,
  };
  const rootDirectory = createDirectory({
    'content/documents.yaml': [createDocumentEntry()],
    'content/courses/private-airplane.yaml': createCourseFile(),
    'content/units/fuel.yaml': {
      title: translate('Fuel'),
      topic: 'regulations',
      courses: { 'private-airplane': 10 },
      lessons: LESSON_IDS,
    },
    ...Object.fromEntries(lessonFiles),
    ...(hasFaaData && {
      'data/faa/acs-codes.json': JSON.stringify([element]),
      'data/faa/part-91.jsonl': formatLines(
        { section: '91.151', heading: 'Fuel requirements', text: SOURCE_TEXT },
        { section: '91.153', heading: 'VFR flight plan', text: 'Information required.' },
      ),
    }),
    ...files,
  });
  const context = createContext(rootDirectory);
  for (const step of [studyStep, copiedTextStep, libraryStep]) {
    await step.compile?.(context);
    step.check?.(context);
  }
  return {
    messages: context.errors.map(({ message }) => message),
    report: context.reportLines.join('\n'),
    readOutput: (file: string) =>
      JSON.parse(readFileSync(path.join(rootDirectory, 'generated', file), 'utf8')),
  };
}
