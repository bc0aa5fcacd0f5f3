import { createTestAttempt } from './testing/create-test-attempt';

describe('createAttempt', () => {
  it('dates a lesson that crosses midnight by its finish', () => {
    const attempt = createTestAttempt(
      { startedAt: '2027-01-11T04:58:00Z', finishedAt: '2027-01-11T05:02:00Z' },
      'America/New_York',
    );
    expect(attempt).toMatchObject({ localDate: '2027-01-11', durationSec: 240 });
  });

  it.each(['2026-11-01T04:30:00Z', '2026-11-02T04:30:00Z'])(
    'puts %s on the 25-hour day in New York',
    (finishedAt) => {
      expect(createTestAttempt({ finishedAt }, 'America/New_York').localDate).toBe('2026-11-01');
    },
  );

  it('has no negative duration after the clock is set back', () => {
    const attempt = createTestAttempt({
      startedAt: '2027-01-11T13:00:00Z',
      finishedAt: '2027-01-11T12:00:00Z',
    });
    expect(attempt.durationSec).toBe(0);
  });
});
