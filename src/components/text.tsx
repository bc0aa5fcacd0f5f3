import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Tone } from '@/theme/colors';
import { onFillClasses, textClasses } from '@/theme/tone-classes';
import { MAX_FONT_SCALE, type fontFamilies } from '@/theme/typography';

const getTextClasses = cva('', {
  variants: {
    variant: {
      score: 'text-5xl',
      display: 'text-3xl',
      title: 'text-2xl',
      heading: 'text-xl',
      subheading: 'text-lg',
      strong: 'text-base',
      body: 'text-base',
      caption: 'text-sm',
      small: 'text-xs',
      label: 'text-xs uppercase tracking-label',
    },
    weight: {
      semibold: 'font-semibold',
      bold: 'font-bold',
      extrabold: 'font-extrabold',
      black: 'font-black',
    },
  },
});

type FontWeight = keyof typeof fontFamilies;

const defaultWeights = {
  score: 'black',
  display: 'black',
  title: 'black',
  heading: 'extrabold',
  subheading: 'extrabold',
  strong: 'extrabold',
  body: 'semibold',
  caption: 'semibold',
  small: 'bold',
  label: 'extrabold',
} satisfies Record<string, FontWeight>;

const colorClasses = { ...textClasses, default: 'text-foreground', muted: 'text-muted' };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof defaultWeights;
  weight?: FontWeight;
  tone?: Tone | 'default' | 'muted';
  /** The tone of the filled surface under the text; overrides `tone`. */
  onFill?: Tone;
  /** Gives all digits the same width, for timers and tables. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight = defaultWeights[variant],
  tone = 'default',
  onFill,
  tabular = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorClass = onFill ? onFillClasses[onFill] : colorClasses[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={getTextClasses({ variant, weight, className: [colorClass, className] })}
      style={tabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...textProps}
    />
  );
}
