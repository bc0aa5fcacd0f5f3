import { exceedsSizeLimit } from './limits';
import type { OwnChecklist } from './own-checklist';

function createChecklist(itemCount: number, action = 'Flaps'): OwnChecklist {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `${index}`,
    action,
    response: 'UP',
  }));
  return { title: 'Club', tabs: [{ id: 'normal', name: 'Normal', category: 'normal', items }] };
}

it('refuses item 1,501', () => {
  expect(exceedsSizeLimit(createChecklist(1500), createChecklist(1501))).toBe(true);
});

it('allows a deletion from a checklist that is over the limit', () => {
  expect(exceedsSizeLimit(createChecklist(1502), createChecklist(1501))).toBe(false);
});

it('counts UTF-8 bytes rather than characters', () => {
  expect(exceedsSizeLimit(createChecklist(0), createChecklist(140, '°'.repeat(1000)))).toBe(true);
});
