import { computeWeightAndBalance, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2f', 'AI.II.F.K2e'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-7', keyTerms: ['divide the total moment'] },
  difficulty: 3,
  lesson: 'airplane-loading-calculations',
  createVariant(random) {
    const items = [
      { weightLb: random.drawInteger(1450, 1650, 10), armIn: 39 },
      { weightLb: random.drawInteger(300, 400, 10), armIn: 37 },
      { weightLb: random.drawInteger(140, 320, 20), armIn: 73 },
    ];
    const { weightLb, momentLbIn, cgIn } = computeWeightAndBalance(items);
    const working = `${formatDecimal(momentLbIn)} ÷ ${formatDecimal(weightLb)} = ${formatDecimal(cgIn, 1)} in.`;

    return buildVariant({
      stem: {
        en: `This loading totals ${formatDecimal(weightLb)} pounds. How far aft of the datum is the center of gravity?`,
        es: `Esta carga suma ${formatDecimal(weightLb)} libras. ¿A qué distancia detrás del datum está el centro de gravedad?`,
      },
      figure: {
        type: 'coded-text',
        lines: [
          'ITEM        WEIGHT   ARM',
          ...['EMPTY+FUEL', 'FRONT SEATS', 'REAR SEATS'].map(
            (name, index) =>
              `${name.padEnd(13)}${String(items[index]?.weightLb).padStart(4)}    ${items[index]?.armIn}`,
          ),
        ],
      },
      unit: UNITS.inches,
      answer: cgIn,
      mistakes: [
        {
          value: (39 + 37 + 73) / 3,
          en: 'That averages the arms without weighting them.',
          es: 'Eso promedia los brazos sin ponderarlos.',
        },
        {
          value: computeWeightAndBalance(items.slice(0, 2)).cgIn,
          en: 'That leaves out the rear seats.',
          es: 'Eso omite los asientos traseros.',
        },
      ],
      explanation: {
        en: `Divide the total moment by the total weight: ${working}`,
        es: `Divide el momento total entre el peso total: ${working}`,
      },
    });
  },
};

export default template;
