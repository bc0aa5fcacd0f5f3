import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['UA.I.B.K21b'],
  source: { doc: '14 CFR 107', locator: '107.51', keyTerms: ['400-foot radius'] },
  difficulty: 2,
  lesson: 'drone-operating-limits',
  createVariant(random) {
    const groundFt = random.drawInteger(200, 1500, 50);
    const towerFt = random.drawInteger(250, 900, 50);
    const altitudeFt = groundFt + towerFt + 400;
    const working = `${formatDecimal(groundFt)} + ${formatDecimal(towerFt)} + 400 = ${formatDecimal(altitudeFt)} ft.`;

    return buildVariant({
      stem: {
        en: `You inspect a ${formatDecimal(towerFt)}-foot tower on ground ${formatDecimal(groundFt)} feet above sea level, staying within 400 feet of it. Airspace permitting, how high may the drone go?`,
        es: `Inspeccionas una torre de ${formatDecimal(towerFt)} pies en un terreno a ${formatDecimal(groundFt)} pies sobre el nivel del mar, sin alejarte más de 400 pies. Si el espacio aéreo lo permite, ¿hasta dónde puede subir el dron?`,
      },
      unit: UNITS.feetMsl,
      answer: altitudeFt,
      mistakes: [
        {
          value: groundFt + 400,
          en: 'That is the limit away from a structure.',
          es: 'Ese es el límite lejos de una estructura.',
        },
        {
          value: towerFt + 400,
          en: 'That number is above the ground, not MSL.',
          es: 'Ese número es sobre el terreno, no MSL.',
        },
      ],
      explanation: {
        en: `Near a structure you may fly 400 feet above its top: ${working}`,
        es: `Cerca de una estructura puedes volar 400 pies sobre su cima: ${working}`,
      },
    });
  },
};

export default template;
