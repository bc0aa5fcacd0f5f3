import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PanelText } from '@/components/panel-text';
import { Pill } from '@/components/pill';
import { useThemeColors } from '@/theme/theme-provider';
import { formatCount } from '@/utils/format';

import { StepMarker } from '../components/step-marker';
import { MISTAKE_LABELS } from '../mistake-labels';
import { formatStep } from '../rules/checklist-content';
import type { RunState } from '../rules/run-grading';
import { formatInput, type RunPlan } from '../rules/run-plan';

interface StepBannerProps {
  plan: RunPlan;
  state: RunState;
  isGuided: boolean;
  deviationCount: number;
}

interface BannerMessage {
  title: string;
  mistake?: string;
}

/** A step that is still open is named without its response, which would give the answer. */
function describeFeedback(
  plan: RunPlan,
  { feedback, unexpectedInputs, stepIndex }: RunState,
): BannerMessage | null {
  const step = feedback && plan.steps[feedback.stepIndex];
  const unexpectedInput = unexpectedInputs.at(-1);
  if (!feedback || !step) return null;
  if (feedback.status === 'unexpected')
    return unexpectedInput
      ? { title: formatInput(plan, unexpectedInput), mistake: 'Not on the checklist' }
      : null;
  return {
    title: feedback.stepIndex === stepIndex ? step.action : formatStep(step),
    mistake: MISTAKE_LABELS[feedback.status],
  };
}

/** Guided mode shows the next step; test mode shows only the result of the last action. */
export function StepBanner({
  plan,
  state,
  isGuided,
  deviationCount,
}: StepBannerProps): ReactElement {
  const colors = useThemeColors();
  const nextStep = plan.steps[state.stepIndex];
  const feedback = describeFeedback(plan, state);
  const guidedStep = isGuided ? nextStep : undefined;
  const stepNumber = Math.min(state.stepIndex + 1, plan.steps.length);
  const caption = guidedStep ? guidedStep.detail : feedback?.mistake;

  return (
    <View className="gap-1">
      <View
        accessible
        aria-live="polite"
        className="min-h-11 flex-row items-center gap-2.5 rounded-button bg-card px-2.5 py-1"
      >
        <StepMarker
          stepNumber={stepNumber}
          isCorrect={guidedStep || !feedback ? undefined : !feedback.mistake}
        />
        <View className="flex-1">
          <PanelText size={16} color={colors.foreground} numberOfLines={2}>
            {guidedStep ? formatStep(guidedStep) : (feedback?.title ?? 'What comes first?')}
          </PanelText>
          {caption ? (
            <PanelText
              weight="bold"
              color={guidedStep ? colors.muted : colors.danger.text}
              numberOfLines={2}
            >
              {caption}
            </PanelText>
          ) : null}
        </View>
        <PanelText
          size={14}
          weight="bold"
          color={colors.muted}
        >{`${stepNumber} of ${plan.steps.length}`}</PanelText>
      </View>
      <View aria-live="polite" className="flex-row flex-wrap gap-1">
        {nextStep?.condition ? <Pill label={nextStep.condition} tone="warning" filled /> : null}
        {guidedStep && feedback?.mistake ? (
          <Pill label={`${feedback.mistake}: ${feedback.title}`} tone="danger" filled />
        ) : null}
        {deviationCount > 0 && (
          <Pill label={formatCount(deviationCount, 'deviation')} tone="danger" filled />
        )}
      </View>
    </View>
  );
}
