import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot, type MascotPose } from '@/components/mascot';
import { Text } from '@/components/text';
import { useIsKeyboardVisible } from '@/utils/use-is-keyboard-visible';

import type { OnboardingStep } from '../onboarding-steps';

interface Heading {
  title: string;
  subtitle: string;
  pose: MascotPose;
  /** Set for a step with a text field or a long list, to draw the mascot smaller. */
  isCompact?: boolean;
}

const HEADINGS: Record<OnboardingStep, Heading> = {
  displayName: {
    title: 'Welcome aboard!',
    subtitle: 'What should other pilots call you?',
    pose: 'wave',
    isCompact: true,
  },
  role: {
    title: 'Which seat is yours?',
    subtitle: 'You can change this in Settings.',
    pose: 'thinking',
  },
  certificate: {
    title: 'What are you working toward?',
    subtitle: 'Switch courses any time.',
    pose: 'reading',
    isCompact: true,
  },
  category: {
    title: 'What do you fly?',
    subtitle: 'You only get questions for your category.',
    pose: 'thinking',
  },
  language: {
    title: 'Pick a study language',
    subtitle: 'Timed tests and radio calls stay in English.',
    pose: 'reading',
  },
  homeAirport: {
    title: 'Where is your home airport?',
    subtitle: 'It sets your weather, approaches and state ranking.',
    pose: 'thinking',
    isCompact: true,
  },
  startingPoint: {
    title: 'Ready for takeoff',
    subtitle: 'Where would you like to start?',
    pose: 'celebrate',
  },
};

export function StepHeading({ step }: { step: OnboardingStep }): ReactElement {
  const { title, subtitle, pose, isCompact } = HEADINGS[step];
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View className="items-center gap-1 pb-2">
      {!isKeyboardVisible && <Mascot pose={pose} size={isCompact ? 110 : 180} halo />}
      <Text role="heading" variant="title" className="pt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
