import type { SourceGrade } from '@/content/aircraft-schema';
import type { Tone } from '@/theme/colors';

export const SOURCE_GRADES: Record<SourceGrade, { label: string; tone: Tone }> = {
  handbook: { label: 'Handbook', tone: 'success' },
  transcription: { label: 'Transcription', tone: 'warning' },
  'school checklist': { label: 'School checklist', tone: 'warning' },
};
