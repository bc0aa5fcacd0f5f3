import { useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { useSession } from '@/api/session';
import { Button } from '@/components/button';
import { FadeInSection } from '@/components/fade-in-section';
import { useAppForm } from '@/components/form/use-app-form';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { COURSES } from '@/content/courses';
import { useUpdateProfile } from '@/features/profile';
import { getDeviceTimeZone } from '@/utils/calendar-date';
import { useHardwareBack } from '@/utils/use-hardware-back';

import { StepFields } from '../components/step-fields';
import { StepHeading } from '../components/step-heading';
import { onboardingFormOptions } from '../onboarding-form';
import {
  type OnboardingValues,
  isStepComplete,
  listSteps,
  selectCourse,
} from '../onboarding-steps';

interface OnboardingScreenProps {
  onChoosePlacement(takesPlacement: boolean): void;
}

export function OnboardingScreen({ onChoosePlacement }: OnboardingScreenProps): ReactElement {
  const { end: endSession } = useSession();
  const updateProfile = useUpdateProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useAppForm({
    ...onboardingFormOptions,
    onSubmit: ({ value }) => saveProfile(value),
  });
  const values = useStore(form.store, (state) => state.values);

  const steps = listSteps(COURSES, values.certificate);
  const step = steps[stepIndex] ?? 'startingPoint';
  const isLastStep = stepIndex === steps.length - 1;
  const canContinue = isStepComplete(step, values);
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  async function saveProfile({ startingPoint, ...answers }: OnboardingValues): Promise<void> {
    const course = selectCourse(COURSES, answers);
    onChoosePlacement(startingPoint === 'placement');
    await updateProfile({
      ...answers,
      displayName: answers.displayName.trim(),
      category: course.category,
      courseId: course.id,
      timeZone: getDeviceTimeZone(),
    }).catch(showSaveError);
  }

  function completeStep(): void {
    if (!canContinue) return;
    if (isLastStep) void form.handleSubmit();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      onBack={showPreviousStep ?? (() => void endSession('signedOut'))}
      headerCenter={<ProgressBar label="Setup progress" value={(stepIndex + 1) / steps.length} />}
      footer={
        <Button
          label={isLastStep ? 'Start' : 'Continue'}
          disabled={!canContinue}
          onPress={completeStep}
        />
      }
    >
      <FadeInSection key={step} className="gap-3">
        <StepHeading step={step} />
        <StepFields form={form} step={step} onSubmitText={completeStep} />
      </FadeInSection>
    </Screen>
  );
}
