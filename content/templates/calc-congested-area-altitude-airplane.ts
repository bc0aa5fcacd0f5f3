import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K2', 'AI.II.I.K2'],
  source: { doc: '14 CFR 91', locator: '91.119', keyTerms: ['highest obstacle'] },
  difficulty: 2,
  lesson: 'altitudes-and-speeds',
  createVariant(random) {
    const groundFt = random.drawInteger(300, 1900, 50);
    const towerFt = random.drawInteger(200, 450, 10);
    const altitudeFt = groundFt + towerFt + 1000;
    const working = `${formatDecimal(groundFt)} + ${formatDecimal(towerFt)} + 1,000 = ${formatDecimal(altitudeFt)} ft.`;

    return buildVariant({
      stem: {
        en: `A town lies at ${formatDecimal(groundFt)} feet MSL. Your airplane will pass 1,500 feet to the side of its tallest tower, ${formatDecimal(towerFt)} feet high. What is the lowest legal altitude?`,
        es: `Un pueblo está a ${formatDecimal(groundFt)} pies MSL. Tu avión pasará a 1,500 pies a un lado de su torre más alta, de ${formatDecimal(towerFt)} pies. ¿Cuál es la menor altitud legal?`,
      },
      unit: UNITS.feetMsl,
      answer: altitudeFt,
      mistakes: [
        {
          value: groundFt + 1000,
          en: 'That measures from the ground, though the tower is within 2,000 feet.',
          es: 'Eso mide desde el suelo, aunque la torre está a menos de 2,000 pies.',
        },
        {
          value: groundFt + towerFt + 500,
          en: '500 feet applies away from congested areas.',
          es: 'Los 500 pies aplican fuera de áreas congestionadas.',
        },
      ],
      explanation: {
        en: `Over a town, stay 1,000 feet above the highest obstacle within 2,000 feet: ${working}`,
        es: `Sobre un pueblo, mantente 1,000 pies sobre el obstáculo más alto en un radio de 2,000 pies: ${working}`,
      },
    });
  },
};

export default template;
