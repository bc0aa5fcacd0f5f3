import {
  compileFixture,
  createCourseFile,
  createQuestion,
  SOURCE_TEXT,
  translate,
} from '../testing/content-fixture';

const COURSE_PATH = 'app/data/courses/private-airplane.data';
const COURSE_FILE = 'content/courses/private-airplane.yaml';

describe('the content check', () => {
  it('accepts valid content', async () => {
    expect((await compileFixture()).messages).toEqual([]);
  });

  it('accepts valid content without FAA data', async () => {
    expect((await compileFixture({ hasFaaData: false })).messages).toEqual([]);
  });

  const { source, choices } = createQuestion('base');
  it.each([
    ['a missing translation', { stem: { en: 'Why?' } }, /stem\.es/],
    [
      'an untranslated sentence',
      { stem: { en: 'Is it safe to go on now?', es: 'Is it safe to go on now?' } },
      /not translated/,
    ],
    ['an unknown ACS code', { acsCodes: ['PA.I.D.K99'] }, /PA\.I\.D\.K99 is unknown/],
    [
      'an unknown document',
      { source: { ...source, doc: '14 CFR 999' } },
      /not in content\/documents/,
    ],
    ['an absent locator', { source: { ...source, locator: '91.999' } }, /no locator "91\.999"/],
    [
      'an absent key term',
      { source: { ...source, keyTerms: ['60 minutes'] } },
      /"60 minutes" does not occur/,
    ],
    [
      'a copied run of 12 words',
      { explanation: translate(SOURCE_TEXT) },
      /copies "no person may begin/,
    ],
    [
      'a near-duplicate',
      { stem: translate('Question first-alpha!') },
      /near-duplicate of first-alpha/,
    ],
    ['a repeated ID', { id: 'second-alpha' }, /ID is also used/],
    [
      'a wrong choice without a rationale',
      { correctKey: 'B' },
      /wrong choice A has no distractorRationale/,
    ],
    [
      '"all of the above"',
      { choices: [{ key: 'A', text: translate('All of the above') }, ...choices.slice(1)] },
      /position/,
    ],
  ])('rejects %s', async (_, overrides, expectedMessage) => {
    const { messages } = await compileFixture({ questions: [createQuestion('extra', overrides)] });
    expect(messages).toContainEqual(expect.stringMatching(expectedMessage));
  });

  it('reports invalid YAML instead of throwing', async () => {
    const { messages } = await compileFixture({
      files: { 'content/units/broken.yaml': 'title: [' },
    });
    expect(messages).toHaveLength(1);
  });

  it('rejects a lesson with fewer than 8 questions', async () => {
    const files = { 'content/questions/regulations/third.yaml': [createQuestion('only')] };
    expect((await compileFixture({ files })).messages).toEqual([
      expect.stringContaining('gets 1 questions'),
    ]);
  });

  it('rejects a course that is too small for its test', async () => {
    const test = {
      testCode: 'PAR',
      title: 'Private',
      questionCount: 60,
      timeLimitMinutes: 120,
      passingScorePercent: 70,
      acsPrefix: 'PA',
    };
    const files = { [COURSE_FILE]: createCourseFile({ tests: [test] }) };
    expect((await compileFixture({ files })).messages).toEqual([
      'test PAR needs 60 questions, found 24',
    ]);
  });

  it('leaves seaplane tasks out of the coverage', async () => {
    const elements = [
      { code: 'PA.I.D.K3c', task_title: 'Cross-Country Flight Planning' },
      { code: 'PA.I.A.K1', task_title: 'Pilot Qualifications' },
      { code: 'PA.I.I.K1', task_title: 'Water and Seaplane Characteristics (ASES, AMES)' },
    ].map((element) => ({ ...element, kind: 'knowledge', text: 'Text', archived: false }));
    const files = {
      'data/faa/acs-codes.json': JSON.stringify(elements),
      [COURSE_FILE]: createCourseFile({ aircraftClass: 'ASEL' }),
    };
    expect((await compileFixture({ files })).report).toMatch(/1\/2 \(50%\) +1\/2 \(50%\)/);
  });
});

describe('the compiled course', () => {
  it('labels each citation', async () => {
    const course = (await compileFixture()).readOutput(COURSE_PATH);
    expect(course.questions['first-alpha'].source).toMatchObject({
      label: '14 CFR 91.151',
      heading: 'Fuel requirements',
    });
  });

  it("gives a shared question the course's own ACS code", async () => {
    const questions = [createQuestion('shared', { acsCodes: ['CA.I.D.K3c', 'PA.I.D.K3c'] })];
    const course = (await compileFixture({ questions })).readOutput(COURSE_PATH);
    expect(course.questions.shared.acsCode).toBe('PA.I.D.K3c');
  });

  it.each([
    ['of another category', { acsCodes: ['PH.I.D.K3c'] }],
    ['that is retired', { retired: true }],
    [
      'whose official figure is absent',
      { figure: { type: 'official', doc: 'FAA-CT-8080-2H', number: '20' } },
    ],
  ])('leaves out a question %s', async (_, overrides) => {
    const { readOutput } = await compileFixture({
      questions: [createQuestion('extra', overrides)],
    });
    expect(readOutput(COURSE_PATH).questions.extra).toBeUndefined();
  });

  it('keeps a retired question for the server to grade', async () => {
    const { readOutput } = await compileFixture({
      questions: [createQuestion('extra', { retired: true })],
    });
    expect(readOutput('server/study.json').questions).toContainEqual(
      expect.objectContaining({ id: 'extra' }),
    );
  });

  it('does not offer an unpublished course', async () => {
    const files = { [COURSE_FILE]: createCourseFile({ published: false }) };
    expect((await compileFixture({ files })).readOutput('app/courses.json')).toEqual([]);
  });
});
