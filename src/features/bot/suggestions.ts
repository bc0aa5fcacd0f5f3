import type { Schemas } from '@/api/schemas';
import type { ColorIconName } from '@/components/color-icon';

export interface Suggestion {
  icon: ColorIconName;
  question: string;
}

type Profile = Schemas['Profile'];

const QUESTIONS_BY_CERTIFICATE: Record<Profile['certificate'], string> = {
  private: 'What do I need to carry passengers at night?',
  instrument: 'When do I need to file an alternate?',
  commercial: 'What is holding out?',
  multiengine: 'Which engine is the critical engine?',
  instructor: 'Name the laws of learning.',
  atp: 'What is the sterile cockpit rule?',
  drone: 'How high can I fly my drone?',
};

function getAircraftSuggestion({ certificate, category }: Profile): Suggestion {
  if (certificate === 'drone') return { icon: 'crescent-moon', question: 'Can I fly at night?' };
  return category === 'helicopter'
    ? { icon: 'helicopter', question: 'R22 speeds' }
    : { icon: 'small-airplane', question: 'Cessna 172S best glide speed' };
}

/** One example of each thing that the bot can do. */
export function listSuggestions(profile: Profile): Suggestion[] {
  const isSpanish = profile.language === 'es';
  return [
    { icon: 'school', question: QUESTIONS_BY_CERTIFICATE[profile.certificate] },
    {
      icon: 'light-bulb',
      question: isSpanish ? '¿Qué es la altitud de densidad?' : 'What is density altitude?',
    },
    {
      icon: 'blue-book',
      question: profile.certificate === 'drone' ? '14 CFR 107.51' : '14 CFR 91.205',
    },
    getAircraftSuggestion(profile),
    { icon: 'cloud-with-rain', question: 'KPIT 091955Z 22015G25KT 3SM -RA OVC010 18/16 A2992' },
  ];
}
