import { formatHeading, normalizeDegrees } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.VI.B.K1', 'PH.VII.B.K1', 'CA.VI.B.K1', 'CH.VII.B.K1', 'AI.II.H.K1', 'HI.II.I.K1'],
  source: { doc: 'FAA-H-8083-15B', locator: '9-11', keyTerms: ['reciprocal of the radial'] },
  difficulty: 2,
  lesson: 'vfr-vor-navigation',
  createVariant(random) {
    const courseDeg = random.drawInteger(10, 360, 10);
    const radialDeg = normalizeDegrees(courseDeg + 180);
    const working = `${formatHeading(radialDeg)}°.`;

    return buildVariant({
      stem: {
        en: `The OBS is set to ${formatHeading(courseDeg)}° and the indicator is as shown. Which radial are you on?`,
        es: `El OBS está en ${formatHeading(courseDeg)}° y el indicador se ve como en la figura. ¿En qué radial estás?`,
      },
      figure: { type: 'vor-indicator', courseDeg, deflectionDots: 0, flag: 'to' },
      unit: UNITS.heading,
      answer: radialDeg,
      mistakes: [
        {
          value: courseDeg,
          en: 'That is the course to the station; radials point away from it.',
          es: 'Ese es el curso hacia la estación; los radiales salen de ella.',
        },
        {
          value: courseDeg + 90,
          en: 'Abeam the selected course the needle would not be centered.',
          es: 'A 90° del curso seleccionado la aguja no estaría centrada.',
        },
      ],
      explanation: {
        en: `A centered needle with TO puts you on the reciprocal of ${formatHeading(courseDeg)}°, which is ${working}`,
        es: `La aguja centrada con TO te sitúa en el recíproco de ${formatHeading(courseDeg)}°, que es ${working}`,
      },
    });
  },
};

export default template;
