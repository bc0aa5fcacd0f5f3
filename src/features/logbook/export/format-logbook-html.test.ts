import { createLogbook } from '../testing/create-logbook';
import { formatLogbookHtml } from './format-logbook-html';

it("keeps the pilot's text as text", () => {
  const { flights } = createLogbook([{ date: '2026-03-14', remarks: '<img src=x>' }]);
  expect(formatLogbookHtml(flights, '<img src=y>')).not.toContain('<img');
});

it('totals the time', () => {
  const { flights } = createLogbook([
    { date: '2026-03-14', hours: 1.2 },
    { date: '2026-03-15', hours: 2.3 },
  ]);
  expect(formatLogbookHtml(flights, 'Amelia')).toContain('Totals</td><td class="number">3.5');
});
