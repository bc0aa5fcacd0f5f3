import { createLogbook } from '../testing/create-logbook';
import { listCurrencies } from './list-currencies';

const TODAY = '2027-01-11';
const THREE_BY_DAY = { dayTakeoffs: 3, dayLandings: 3 };
const ALL_INSTRUMENT_TASKS = {
  approaches: 6,
  holds: true,
  tracking: true,
  simulatedInstrumentHours: 1,
};

function findCurrency(kind, entries, { date = TODAY, credentials, scope } = {}) {
  return listCurrencies(createLogbook(entries, credentials), date).find(
    (currency) => currency.kind === kind && (!scope || currency.scope === scope),
  );
}

describe('flight review', () => {
  it.each([
    ['2025-02-11', '2027-01-10', '2027-02-28', 'current'],
    ['2025-02-11', '2027-01-11', '2027-02-28', 'dueSoon'],
    ['2025-01-05', '2027-01-11', '2027-01-31', 'dueSoon'],
    ['2025-01-05', '2027-01-31', '2027-01-31', 'dueSoon'],
    ['2025-01-05', '2027-02-01', '2027-01-31', 'notCurrent'],
  ])('of %s, seen on %s, runs through %s and is %s', (reviewDate, date, validThrough, status) => {
    expect(
      findCurrency('review', [{ date: reviewDate, isFlightReview: true }], { date }),
    ).toMatchObject({ validThrough, status });
  });

  it('is replaced by a checkride', () => {
    expect(findCurrency('review', [{ date: '2026-05-02', isCheckride: true }]).validThrough).toBe(
      '2028-05-31',
    );
  });

  it('is not replaced by an IPC', () => {
    expect(findCurrency('review', [{ date: '2026-05-02', isIpc: true }]).status).toBe('notCurrent');
  });
});

describe('passengers', () => {
  it('lasts 90 days from the third takeoff and landing', () => {
    const entries = [{ date: '2026-10-03', ...THREE_BY_DAY }];
    expect(findCurrency('day', entries, { date: '2027-01-01' })).toMatchObject({
      validThrough: '2027-01-01',
      status: 'dueSoon',
    });
    expect(findCurrency('day', entries, { date: '2027-01-02' }).status).toBe('notCurrent');
  });

  it('does not carry over to another class', () => {
    const entries = [
      { date: '2027-01-03', ...THREE_BY_DAY },
      { date: '2027-01-04', aircraftId: 'twin' },
    ];
    expect(findCurrency('day', entries, { scope: 'Multiengine land' }).status).toBe('notCurrent');
  });

  it('needs night takeoffs as well as night landings (case B01)', () => {
    const entries = [
      {
        date: '2027-01-03',
        dayTakeoffs: 2,
        nightTakeoffs: 1,
        nightLandings: 3,
        nightFullStopLandings: 3,
      },
    ];
    expect(findCurrency('day', entries).status).toBe('current');
    expect(findCurrency('night', entries)).toMatchObject({
      status: 'notCurrent',
      shortfall: 'Needs 2 takeoffs',
    });
  });

  it('needs full stops in a tailwheel airplane', () => {
    const entries = [
      { date: '2027-01-03', aircraftId: 'cub', ...THREE_BY_DAY, dayFullStopLandings: 1 },
      { date: '2027-01-04', ...THREE_BY_DAY, dayFullStopLandings: 3 },
    ];
    expect(findCurrency('tailwheel', entries).shortfall).toBe('Needs 2 full stops');
  });

  it.each([[{ aircraftId: 'simulator' }], [{ isBroughtForward: true }]])(
    'ignores landings with %j',
    (overrides) => {
      expect(
        findCurrency('day', [
          { date: '2027-01-03', ...THREE_BY_DAY, ...overrides },
          { date: '2026-01-01' },
        ]).status,
      ).toBe('notCurrent');
    },
  );

  it('does not apply to a student', () => {
    expect(
      findCurrency('day', [{ date: '2027-01-03', ...THREE_BY_DAY }], {
        credentials: { certificateLevel: 'student' },
      }),
    ).toBeUndefined();
  });
});

describe('instrument', () => {
  const firstTasks = { date: '2026-01-10', ...ALL_INSTRUMENT_TASKS };

  it.each([
    ['2026-07-31', 'dueSoon', undefined],
    ['2027-01-31', 'notCurrent', 'Needs 6 approaches, a hold, tracking'],
    ['2027-02-01', 'notCurrent', 'Needs an IPC'],
  ])('from tasks in January 2026 is, on %s, %s', (date, status, shortfall) => {
    const currency = findCurrency('instrument', [firstTasks], { date });
    expect([currency.validThrough, currency.status, currency.shortfall]).toEqual([
      '2026-07-31',
      status,
      shortfall,
    ]);
  });

  it('is restored by tasks within the grace period', () => {
    expect(
      findCurrency('instrument', [firstTasks, { date: '2027-01-05', ...ALL_INSTRUMENT_TASKS }])
        .validThrough,
    ).toBe('2027-07-31');
  });

  it('is not restored by tasks after the grace period', () => {
    const entries = [firstTasks, { date: '2027-02-05', ...ALL_INSTRUMENT_TASKS }];
    expect(findCurrency('instrument', entries, { date: '2027-02-06' }).shortfall).toBe(
      'Needs an IPC',
    );
  });

  it('is restored by an IPC after the grace period', () => {
    const entries = [firstTasks, { date: '2027-02-05', isIpc: true }];
    expect(findCurrency('instrument', entries, { date: '2027-02-06' }).validThrough).toBe(
      '2027-08-31',
    );
  });

  it('runs from the oldest of the tasks that it needs', () => {
    const entries = [
      { date: '2026-09-10', ...ALL_INSTRUMENT_TASKS, approaches: 2 },
      { date: '2026-12-10', ...ALL_INSTRUMENT_TASKS, approaches: 4, aircraftId: 'simulator' },
    ];
    expect(findCurrency('instrument', entries).validThrough).toBe('2027-03-31');
  });

  it('needs intercepting and tracking', () => {
    expect(
      findCurrency('instrument', [{ date: '2027-01-05', ...ALL_INSTRUMENT_TASKS, tracking: false }])
        .shortfall,
    ).toBe('Needs tracking');
  });

  it('does not count airplane approaches for helicopters', () => {
    const credentials = { instrumentCategories: ['helicopter'] };
    expect(
      findCurrency('instrument', [{ date: '2027-01-05', ...ALL_INSTRUMENT_TASKS }], { credentials })
        .status,
    ).toBe('notCurrent');
  });
});

describe('SFAR 73', () => {
  const review = {
    date: '2025-06-10',
    aircraftId: 'r22',
    isFlightReview: true,
    isSfar73Endorsement: true,
  };
  const createTotals = (aircraftId, hours) => ({
    date: '2025-01-01',
    aircraftId,
    hours,
    isBroughtForward: true,
  });

  it('lapses after 12 months below 200 hours while the review stays valid (case B02)', () => {
    const entries = [createTotals('r22', 119), review];
    expect(findCurrency('sfar73', entries, { date: '2026-08-15' }).status).toBe('notCurrent');
    expect(findCurrency('review', entries, { date: '2026-08-15' }).validThrough).toBe('2027-06-30');
  });

  it('lasts 24 months with the experience', () => {
    expect(findCurrency('sfar73', [createTotals('r22', 200), review]).validThrough).toBe(
      '2027-06-30',
    );
  });

  it('credits at most 25 R22 hours toward the R44', () => {
    const entries = [
      createTotals('r22', 200),
      createTotals('r44', 23),
      { ...review, aircraftId: 'r44' },
    ];
    expect(findCurrency('sfar73', entries, { scope: 'R44' }).validThrough).toBe('2026-06-30');
  });

  it('needs the takeoffs and landings in the model', () => {
    expect(
      findCurrency('day', [review, { date: '2027-01-05', aircraftId: 'cabri', ...THREE_BY_DAY }], {
        scope: 'R22',
      }).status,
    ).toBe('notCurrent');
  });
});

it.each([
  ['medical', { medicalExamDate: '2024-03-15', wasUnder40AtExam: true }, '2029-03-31'],
  ['medical', { medicalExamDate: '2024-03-15' }, '2026-03-31'],
  ['medical', { basicMedCourseDate: '2026-02-01', basicMedExamDate: '2023-05-01' }, '2027-05-31'],
  ['medical', { basicMedCourseDate: '2026-02-01' }, undefined],
  ['solo', { soloEndorsementDate: '2026-10-03' }, '2027-01-01'],
  ['knowledgeTest', { knowledgeTestDate: '2026-02-10' }, '2028-02-29'],
  ['knowledgeTest', { knowledgeTestDate: '2026-02-10', isAtpMultiengineTest: true }, '2031-02-28'],
  ['remotePilot', { remotePilotDate: '2025-04-01' }, '2027-04-30'],
])('runs %s from %j through %s', (kind, credentials, expectedDate) => {
  expect(findCurrency(kind, [], { credentials }).validThrough).toBe(expectedDate);
});
