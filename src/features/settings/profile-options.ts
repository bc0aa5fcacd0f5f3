export const LANGUAGE_OPTIONS = {
  en: { title: 'English', subtitle: 'Everything in English', icon: 'speech-balloon' },
  es: {
    title: 'Español',
    subtitle: 'Lessons and drills in Spanish, with English below. Tests stay in English.',
    icon: 'globe-showing-americas',
  },
} as const;

export const ROLE_OPTIONS = {
  student: { title: 'Student', subtitle: 'Study for your own tests', icon: 'small-airplane' },
  instructor: {
    title: 'Instructor',
    subtitle: 'Also keep a roster and assign homework',
    icon: 'school',
  },
} as const;
