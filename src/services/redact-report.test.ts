import { redactReport } from './redact-report';

it('removes an email address from a nested message', () => {
  const report = { exception: { values: [{ value: 'No account for amelia.e@example.com' }] } };
  expect(redactReport(report).exception.values[0].value).toBe('No account for [email]');
});

it('removes a session token from a header', () => {
  const report = { headers: { Authorization: 'Bearer eyJhbGciOi.eyJzdWIiOi.c2ln-bmF_0dXJl' } };
  expect(redactReport(report).headers.Authorization).toBe('Bearer [token]');
});
