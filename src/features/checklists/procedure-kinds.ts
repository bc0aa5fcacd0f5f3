import type { IconSource } from '@/components/icon';
import type { ProcedureKind } from '@/content/aircraft-schema';
import type { Tone } from '@/theme/colors';

export interface ProcedureGroup {
  kind: ProcedureKind;
  title: string;
  icon: IconSource;
  tone: Tone;
}

export const PROCEDURE_GROUPS: readonly ProcedureGroup[] = [
  {
    kind: 'engineFailure',
    title: 'Engine and power failures',
    icon: 'police-car-light',
    tone: 'danger',
  },
  { kind: 'landing', title: 'Emergency landings', icon: 'airplane-arrival', tone: 'teal' },
  { kind: 'fire', title: 'Fire, smoke and fumes', icon: 'fire', tone: 'streak' },
  { kind: 'tailRotor', title: 'Tail rotor', icon: 'helicopter', tone: 'magenta' },
  { kind: 'electrical', title: 'Electrical', icon: 'high-voltage', tone: 'warning' },
  { kind: 'system', title: 'Systems', icon: 'gear', tone: 'violet' },
  { kind: 'upset', title: 'Upsets', icon: 'cyclone', tone: 'primary' },
  { kind: 'light', title: 'Lights and alerts', icon: 'light-bulb', tone: 'warning' },
];
