import { computeEnduranceMin, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K3c', 'PH.I.D.K3c', 'CA.I.D.K3c', 'CH.I.D.K3c', 'AI.II.I.K5c', 'HI.II.J.K5c'],
  source: { doc: 'FAA-H-8083-25C', locator: '16-12', keyTerms: ['fuel consumption'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const usableGal = random.drawInteger(20, 48, 2);
    const unusableGal = random.drawInteger(2, 4);
    const fuelFlowGph = random.drawInteger(16, 28) / 2;
    const enduranceMin = computeEnduranceMin({ fuelGal: usableGal, fuelFlowGph });
    const working = `${formatDecimal(usableGal)} ÷ ${formatDecimal(fuelFlowGph, 1)} × 60 = ${formatDecimal(enduranceMin)} min.`;

    return buildVariant({
      stem: {
        en: `The tanks hold ${formatDecimal(usableGal + unusableGal)} gallons, of which ${formatDecimal(unusableGal)} are unusable. At ${formatDecimal(fuelFlowGph, 1)} gallons per hour, how long until the engine runs out of fuel?`,
        es: `Los tanques contienen ${formatDecimal(usableGal + unusableGal)} galones, de los cuales ${formatDecimal(unusableGal)} no son utilizables. A ${formatDecimal(fuelFlowGph, 1)} galones por hora, ¿cuánto tarda el motor en quedarse sin combustible?`,
      },
      unit: UNITS.minutes,
      answer: enduranceMin,
      mistakes: [
        {
          value: computeEnduranceMin({ fuelGal: usableGal + unusableGal, fuelFlowGph }),
          en: 'That counts the unusable fuel.',
          es: 'Eso cuenta el combustible no utilizable.',
        },
        {
          value: enduranceMin - 30,
          en: 'That takes off a reserve, which the question does not ask for.',
          es: 'Eso descuenta una reserva, que la pregunta no pide.',
        },
      ],
      explanation: {
        en: `Only usable fuel counts: ${working}`,
        es: `Solo cuenta el combustible utilizable: ${working}`,
      },
    });
  },
};

export default template;
