import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['AA.I.B.K2h'],
  source: { doc: 'FAA-H-8083-1B', locator: '2-5', keyTerms: ['percent MAC'] },
  difficulty: 3,
  lesson: 'atp-weight-and-balance',
  createVariant(random) {
    const leadingEdgeIn = random.drawInteger(600, 860, 20);
    const chordIn = random.drawInteger(130, 180, 10);
    const offsetIn = random.drawInteger(24, 48, 2);
    const percent = (offsetIn / chordIn) * 100;
    const working = `${formatDecimal(offsetIn)} ÷ ${formatDecimal(chordIn)} × 100 = ${formatDecimal(percent, 1)}%.`;

    return buildVariant({
      stem: {
        en: `LEMAC is at station ${formatDecimal(leadingEdgeIn)} and the MAC is ${formatDecimal(chordIn)} inches long. With the CG at station ${formatDecimal(leadingEdgeIn + offsetIn)}, what is the CG in percent of MAC?`,
        es: `El LEMAC está en la estación ${formatDecimal(leadingEdgeIn)} y la MAC mide ${formatDecimal(chordIn)} pulgadas. Con el CG en la estación ${formatDecimal(leadingEdgeIn + offsetIn)}, ¿cuál es el CG en porcentaje de la MAC?`,
      },
      unit: UNITS.percent,
      answer: percent,
      mistakes: [
        {
          value: 100 - percent,
          en: 'That measures from the trailing edge.',
          es: 'Eso mide desde el borde de salida.',
        },
        {
          value: offsetIn,
          en: 'That number is inches behind LEMAC, not a percentage.',
          es: 'Ese número son pulgadas detrás del LEMAC, no un porcentaje.',
        },
      ],
      explanation: {
        en: `Divide the distance behind LEMAC by the chord: ${working}`,
        es: `Divide la distancia detrás del LEMAC entre la cuerda: ${working}`,
      },
    });
  },
};

export default template;
