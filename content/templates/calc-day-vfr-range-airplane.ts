import { computeDistanceFlownNm, computeEnduranceMin, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K3c', 'CA.I.D.K3c', 'AI.II.I.K5c'],
  source: { doc: '14 CFR 91', locator: '91.151', keyTerms: ['30 minutes'] },
  difficulty: 3,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const fuelGal = random.drawInteger(24, 48, 2);
    const fuelFlowGph = random.drawInteger(8, 12);
    const groundSpeedKt = random.drawInteger(90, 130, 10);
    const enduranceMin = computeEnduranceMin({ fuelGal, fuelFlowGph });
    const distanceNm = computeDistanceFlownNm({ groundSpeedKt, timeMin: enduranceMin - 30 });
    const working = `(${formatDecimal(fuelGal)} ÷ ${formatDecimal(fuelFlowGph)} − 0.5) × ${formatDecimal(groundSpeedKt)} = ${formatDecimal(distanceNm, 1)} NM.`;

    return buildVariant({
      stem: {
        en: `Your airplane has ${formatDecimal(fuelGal)} usable gallons, burns ${formatDecimal(fuelFlowGph)} an hour and makes ${formatDecimal(groundSpeedKt)} knots over the ground. Ignoring taxi and climb, how long a day VFR leg may you plan?`,
        es: `Tu avión tiene ${formatDecimal(fuelGal)} galones utilizables, consume ${formatDecimal(fuelFlowGph)} por hora y avanza a ${formatDecimal(groundSpeedKt)} nudos respecto al suelo. Sin contar rodaje ni ascenso, ¿de qué longitud puedes planear un tramo VFR diurno?`,
      },
      unit: UNITS.nauticalMiles,
      answer: distanceNm,
      mistakes: [
        {
          value: computeDistanceFlownNm({ groundSpeedKt, timeMin: enduranceMin }),
          en: 'That leaves no reserve.',
          es: 'Eso no deja reserva.',
        },
        {
          value: computeDistanceFlownNm({ groundSpeedKt, timeMin: enduranceMin - 45 }),
          en: 'That keeps the night reserve.',
          es: 'Eso conserva la reserva nocturna.',
        },
      ],
      explanation: {
        en: `Take the 30-minute reserve from the endurance: ${working}`,
        es: `Resta la reserva de 30 minutos a la autonomía: ${working}`,
      },
    });
  },
};

export default template;
