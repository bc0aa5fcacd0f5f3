import { formOptions } from '@tanstack/react-form';

import type { OnboardingValues } from './onboarding-steps';

const defaultValues: OnboardingValues = {
  displayName: '',
  role: 'student',
  certificate: 'private',
  category: 'airplane',
  language: 'en',
  homeAirport: '',
  state: '',
  startingPoint: 'firstLesson',
};

export const onboardingFormOptions = formOptions({ defaultValues });
