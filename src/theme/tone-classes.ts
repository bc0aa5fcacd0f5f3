import type { Tone } from './colors';

// Tailwind emits only class names that appear as complete literals, so each table lists them all.

export const fillClasses: Record<Tone, string> = {
  primary: 'bg-primary',
  success: 'bg-success',
  danger: 'bg-danger',
  warning: 'bg-warning',
  streak: 'bg-streak',
  teal: 'bg-teal',
  violet: 'bg-violet',
  magenta: 'bg-magenta',
  neutral: 'bg-neutral',
};

export const edgeClasses: Record<Tone, string> = {
  primary: 'bg-primary-edge',
  success: 'bg-success-edge',
  danger: 'bg-danger-edge',
  warning: 'bg-warning-edge',
  streak: 'bg-streak-edge',
  teal: 'bg-teal-edge',
  violet: 'bg-violet-edge',
  magenta: 'bg-magenta-edge',
  neutral: 'bg-neutral-edge',
};

export const tintClasses: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
  streak: 'bg-streak-tint',
  teal: 'bg-teal-tint',
  violet: 'bg-violet-tint',
  magenta: 'bg-magenta-tint',
  neutral: 'bg-neutral-tint',
};

export const borderClasses: Record<Tone, string> = {
  primary: 'border-primary',
  success: 'border-success',
  danger: 'border-danger',
  warning: 'border-warning',
  streak: 'border-streak',
  teal: 'border-teal',
  violet: 'border-violet',
  magenta: 'border-magenta',
  neutral: 'border-neutral',
};

export const filledBorderClasses: Record<Tone, string> = {
  primary: 'border-primary border-b-primary-edge',
  success: 'border-success border-b-success-edge',
  danger: 'border-danger border-b-danger-edge',
  warning: 'border-warning border-b-warning-edge',
  streak: 'border-streak border-b-streak-edge',
  teal: 'border-teal border-b-teal-edge',
  violet: 'border-violet border-b-violet-edge',
  magenta: 'border-magenta border-b-magenta-edge',
  neutral: 'border-neutral border-b-neutral-edge',
};

export const textClasses: Record<Tone, string> = {
  primary: 'text-primary-text',
  success: 'text-success-text',
  danger: 'text-danger-text',
  warning: 'text-warning-text',
  streak: 'text-streak-text',
  teal: 'text-teal-text',
  violet: 'text-violet-text',
  magenta: 'text-magenta-text',
  neutral: 'text-neutral-text',
};

export const onFillClasses: Record<Tone, string> = {
  primary: 'text-on-primary',
  success: 'text-on-success',
  danger: 'text-on-danger',
  warning: 'text-on-warning',
  streak: 'text-on-streak',
  teal: 'text-on-teal',
  violet: 'text-on-violet',
  magenta: 'text-on-magenta',
  neutral: 'text-on-neutral',
};
