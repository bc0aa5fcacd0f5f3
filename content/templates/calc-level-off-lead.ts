import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.IV.A.K1', 'IH.IV.A.K1'],
  source: {
    doc: 'FAA-H-8083-15B',
    locator: '6-26',
    keyTerms: ['10 percent of the vertical speed'],
  },
  difficulty: 2,
  lesson: 'the-altimeter',
  createVariant(random) {
    const targetFt = random.drawInteger(3000, 9000, 1000);
    const rateFpm = random.drawInteger(500, 1000, 100);
    const startFt = targetFt + rateFpm / 10;
    const working = `${formatDecimal(targetFt)} + ${formatDecimal(rateFpm / 10)} = ${formatDecimal(startFt)} ft.`;

    return buildVariant({
      stem: {
        en: `You are descending to ${formatDecimal(targetFt)} feet at the rate shown. At what altitude do you begin to level off?`,
        es: `Desciendes a ${formatDecimal(targetFt)} pies con el régimen mostrado. ¿A qué altitud empiezas a nivelar?`,
      },
      figure: { type: 'vertical-speed-indicator', verticalSpeedFpm: -rateFpm },
      unit: UNITS.feet,
      answer: startFt,
      mistakes: [
        {
          value: targetFt - rateFpm / 10,
          en: 'That is the lead for a climb; in a descent you would already be low.',
          es: 'Ese es el anticipo para un ascenso; en descenso ya estarías bajo.',
        },
        {
          value: targetFt + rateFpm / 2,
          en: 'That leads by half the rate and levels off far too early.',
          es: 'Eso anticipa la mitad del régimen y nivela demasiado pronto.',
        },
      ],
      explanation: {
        en: `Lead by 10 percent of ${formatDecimal(rateFpm)} fpm: ${working}`,
        es: `Anticipa el 10 por ciento de ${formatDecimal(rateFpm)} fpm: ${working}`,
      },
    });
  },
};

export default template;
