import { computeWeightAndBalance, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PH.I.F.K3', 'CH.I.F.K2e', 'HI.II.G.K2d'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-11', keyTerms: ['Weight Addition or Removal'] },
  difficulty: 3,
  lesson: 'helicopter-weight-and-balance',
  createVariant(random) {
    const loaded = {
      weightLb: random.drawInteger(1800, 2100, 50),
      armIn: random.drawInteger(99, 102),
    };
    const passenger = { weightLb: random.drawInteger(140, 220, 10), armIn: 50 };
    const { weightLb, momentLbIn, cgIn } = computeWeightAndBalance([loaded, passenger]);
    const working = `${formatDecimal(momentLbIn)} ÷ ${formatDecimal(weightLb)} = ${formatDecimal(cgIn, 1)} in.`;

    return buildVariant({
      stem: {
        en: `A helicopter weighs ${formatDecimal(loaded.weightLb)} pounds with its CG at ${formatDecimal(loaded.armIn)} inches. Where is the CG after a ${formatDecimal(passenger.weightLb)}-pound passenger boards at station 50?`,
        es: `Un helicóptero pesa ${formatDecimal(loaded.weightLb)} libras con el CG en ${formatDecimal(loaded.armIn)} pulgadas. ¿Dónde queda el CG al subir un pasajero de ${formatDecimal(passenger.weightLb)} libras en la estación 50?`,
      },
      unit: UNITS.inches,
      answer: cgIn,
      mistakes: [
        {
          value: momentLbIn / loaded.weightLb,
          en: 'That divides the new moment by the old weight.',
          es: 'Eso divide el momento nuevo entre el peso anterior.',
        },
        {
          value: (loaded.weightLb * loaded.armIn) / weightLb,
          en: "That adds the passenger's weight but not the moment.",
          es: 'Eso suma el peso del pasajero, pero no su momento.',
        },
      ],
      explanation: {
        en: `Add both the weight and its moment, then divide: ${working}`,
        es: `Suma el peso y su momento, y luego divide: ${working}`,
      },
    });
  },
};

export default template;
