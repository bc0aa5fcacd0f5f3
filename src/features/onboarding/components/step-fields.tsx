import type { ReactElement } from 'react';

import { withForm } from '@/components/form/use-app-form';
import { COURSES } from '@/content/courses';
import { AirportPicker, CATEGORY_OPTIONS, CERTIFICATE_OPTIONS } from '@/features/profile';

import { onboardingFormOptions } from '../onboarding-form';
import {
  type OnboardingStep,
  type OnboardingValues,
  listCategories,
  listCertificates,
} from '../onboarding-steps';
import { type Option, OptionList } from './option-list';

const ROLE_OPTIONS: Option<OnboardingValues['role']>[] = [
  {
    value: 'student',
    title: 'I am a student',
    subtitle: 'Study for a certificate or rating',
    icon: 'books',
  },
  {
    value: 'instructor',
    title: 'I am an instructor',
    subtitle: 'Follow your students, and study too',
    icon: 'graduation-cap',
  },
];

const LANGUAGE_OPTIONS: Option<OnboardingValues['language']>[] = [
  { value: 'en', title: 'English', subtitle: 'Everything in English', icon: 'speech-balloon' },
  {
    value: 'es',
    title: 'Español',
    subtitle: 'Lecciones en español, con el inglés debajo',
    icon: 'globe-showing-americas',
  },
];

const STARTING_POINT_OPTIONS: Option<OnboardingValues['startingPoint']>[] = [
  {
    value: 'firstLesson',
    title: 'Start from the beginning',
    subtitle: 'Go straight to the first lesson',
    icon: 'seedling',
  },
  {
    value: 'placement',
    title: 'Find my level',
    subtitle: '20 questions to skip what you know',
    icon: 'compass',
  },
];

export const StepFields = withForm({
  ...onboardingFormOptions,
  props: {} as { step: OnboardingStep; onSubmitText(): void },
  render({ form, step, onSubmitText }): ReactElement {
    switch (step) {
      case 'displayName':
        return (
          <form.AppField name="displayName">
            {(field) => (
              <field.TextField
                label="Your name"
                autoComplete="name"
                autoCapitalize="words"
                autoFocus
                maxLength={60}
                returnKeyType="next"
                onSubmitEditing={onSubmitText}
              />
            )}
          </form.AppField>
        );
      case 'role':
        return (
          <form.Field name="role">
            {(field) => <OptionList field={field} options={ROLE_OPTIONS} />}
          </form.Field>
        );
      case 'certificate': {
        const options = listCertificates(COURSES).map((value) => ({
          value,
          ...CERTIFICATE_OPTIONS[value],
        }));
        return (
          <form.Field name="certificate">
            {(field) => <OptionList field={field} options={options} />}
          </form.Field>
        );
      }
      case 'category': {
        const categories = listCategories(COURSES, form.getFieldValue('certificate'));
        const options = categories.map((value) => ({ value, ...CATEGORY_OPTIONS[value] }));
        return (
          <form.Field name="category">
            {(field) => <OptionList field={field} options={options} />}
          </form.Field>
        );
      }
      case 'language':
        return (
          <form.Field name="language">
            {(field) => <OptionList field={field} options={LANGUAGE_OPTIONS} />}
          </form.Field>
        );
      case 'homeAirport':
        return (
          <form.Field name="homeAirport">
            {(field) => (
              <AirportPicker
                selectedIdent={field.state.value}
                onSelect={({ ident, state }) => {
                  field.handleChange(ident);
                  form.setFieldValue('state', state);
                }}
              />
            )}
          </form.Field>
        );
      case 'startingPoint':
        return (
          <form.Field name="startingPoint">
            {(field) => <OptionList field={field} options={STARTING_POINT_OPTIONS} />}
          </form.Field>
        );
    }
  },
});
