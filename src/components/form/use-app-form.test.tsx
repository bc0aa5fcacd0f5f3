import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { useAppForm } from './use-app-form';

const schema = z.object({ hours: z.number('Enter a number').min(1, 'Enter at least 1 hour') });

function HoursForm({ onSave }: { onSave: (hours: number) => void }) {
  const form = useAppForm({
    defaultValues: { hours: 0 },
    validators: { onChange: schema },
    onSubmit: ({ value }) => onSave(value.hours),
  });
  return (
    <form.AppForm>
      <form.AppField name="hours">{(field) => <field.NumberField label="Hours" />}</form.AppField>
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

async function submitHours(text: string) {
  const onSave = jest.fn();
  render(<HoursForm onSave={onSave} />);
  await userEvent.clear(screen.getByLabelText('Hours'));
  await userEvent.type(screen.getByLabelText('Hours'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSave;
}

it.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['1,500', 1500],
])('submits the text %s as the number %d', async (text, expectedHours) => {
  expect(await submitHours(text)).toHaveBeenCalledWith(expectedHours);
});

it('keeps invalid text and shows its error', async () => {
  await submitHours('1.2.3');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.2.3');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
});

it('validates an untouched field on submit', async () => {
  render(<HoursForm onSave={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter at least 1 hour');
});
