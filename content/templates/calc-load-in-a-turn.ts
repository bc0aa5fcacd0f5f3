import { computeLoadFactor, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.V.A.K2d', 'AI.IX.A.K3d'],
  source: { doc: 'FAA-H-8083-25C', locator: '5-34', keyTerms: ['load factor'] },
  difficulty: 2,
  lesson: 'turns-and-load-factor',
  createVariant(random) {
    const weightLb = random.drawInteger(1600, 3400, 100);
    const bankDeg = random.drawItem([30, 45, 60]);
    const loadFactor = computeLoadFactor(bankDeg);
    const working = `${formatDecimal(weightLb)} × ${formatDecimal(loadFactor, 2)} ≈ ${formatDecimal(weightLb * loadFactor)} lb.`;

    return buildVariant({
      stem: {
        en: `What load does the structure of a ${formatDecimal(weightLb)}-pound airplane carry in a level turn at ${formatDecimal(bankDeg)}° of bank?`,
        es: `¿Qué carga soporta la estructura de un avión de ${formatDecimal(weightLb)} libras en un viraje nivelado con ${formatDecimal(bankDeg)}° de inclinación?`,
      },
      figure: { type: 'load-factor-graph', bankDeg },
      unit: UNITS.pounds,
      answer: weightLb * loadFactor,
      mistakes: [
        {
          value: weightLb * (loadFactor + 1),
          en: 'That adds the weight again; the load factor already includes it.',
          es: 'Eso suma otra vez el peso; el factor de carga ya lo incluye.',
        },
        {
          value: weightLb,
          en: 'The wings carry only the weight when they are level.',
          es: 'Las alas soportan solo el peso cuando están niveladas.',
        },
      ],
      explanation: {
        en: `Multiply the weight by the load factor: ${working}`,
        es: `Multiplica el peso por el factor de carga: ${working}`,
      },
    });
  },
};

export default template;
