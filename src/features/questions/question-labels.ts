import type { LocalizedText } from './playable-question';

export const QUESTION_LABELS = {
  check: { en: 'Check', es: 'Comprobar' },
  continue: { en: 'Continue', es: 'Continuar' },
  gotIt: { en: 'Got it', es: 'Entendido' },
  correct: { en: 'Correct!', es: '¡Correcto!' },
  incorrect: { en: 'Not quite', es: 'Incorrecto' },
  correctAnswer: { en: 'Correct answer', es: 'Respuesta correcta' },
  whyWrong: { en: 'Why yours is wrong', es: 'Por qué la tuya es incorrecta' },
  secondTry: { en: 'Second try', es: 'Segundo intento' },
  source: { en: 'Source', es: 'Fuente' },
} satisfies Record<string, LocalizedText>;
