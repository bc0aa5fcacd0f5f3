import { formatHeading, formatNumber, type FlightCategory } from '@/aviation';
import type { PlayableQuestion } from '@/features/questions';
import { formatInteger } from '@/utils/format';
import { shuffleItems, type RandomSource } from '@/utils/random';

import { findFlightCategory } from './conditions';
import type { Metar } from './decode-reports';

const QUESTION_COUNT = 10;
const CHOICE_KEYS = ['A', 'B', 'C'] as const;
/** Key to Aerodrome Forecast (TAF) and Aviation Routine Weather Report (METAR). */
const REPORT_KEY_LOCATOR = '7-1-28';

type Text = PlayableQuestion['stem'];

interface QuestionDraft {
  stem: Text;
  answer: Text;
  distractors: [text: Text, rationale: Text][];
  explanation: Text;
  aimLocator?: string;
}

const createText = (en: string, es = en): Text => ({ en, es });

function draftWindQuestion({ conditions }: Metar): QuestionDraft | undefined {
  const { directionDeg, speedKt = 0 } = conditions?.wind ?? {};
  if (directionDeg === undefined || speedKt === 0) return undefined;
  const direction = `${formatHeading(directionDeg)}°`;
  return {
    stem: createText('What is the sustained wind?', '¿Cuál es el viento sostenido?'),
    answer: createText(
      `From ${direction} true at ${speedKt} kt`,
      `Desde ${direction} verdaderos a ${speedKt} kt`,
    ),
    distractors: [
      [
        createText(
          `From ${direction} magnetic at ${speedKt} kt`,
          `Desde ${direction} magnéticos a ${speedKt} kt`,
        ),
        createText(
          'Spoken winds are magnetic, but coded ones are true.',
          'El viento transmitido por voz es magnético, pero el codificado es verdadero.',
        ),
      ],
      [
        createText(
          `Toward ${direction} true at ${speedKt} kt`,
          `Hacia ${direction} verdaderos a ${speedKt} kt`,
        ),
        createText(
          'A wind is named for where it comes from.',
          'El viento se nombra por la dirección de la que viene.',
        ),
      ],
    ],
    explanation: createText(
      'The first three digits give the true direction that the wind blows from, and the next two its speed.',
      'Los tres primeros dígitos dan la dirección verdadera de la que sopla el viento, y los dos siguientes su velocidad.',
    ),
  };
}

function draftCeilingQuestion({ conditions }: Metar): QuestionDraft | undefined {
  const ceilingFt = conditions?.ceilingFt;
  if (!ceilingFt || ceilingFt === Infinity) return undefined;
  const lowerLayerFt = conditions.clouds.find(
    ({ height }) => height !== undefined && height < ceilingFt,
  )?.height;
  const formatAgl = (heightFt: number): Text => createText(`${formatInteger(heightFt)} ft AGL`);
  return {
    stem: createText('What is the ceiling?', '¿Cuál es el techo de nubes?'),
    answer: formatAgl(ceilingFt),
    distractors: [
      [
        createText(`${formatInteger(ceilingFt)} ft MSL`),
        createText(
          'Cloud heights in a METAR are above the ground.',
          'Las alturas de nubes de un METAR son sobre el terreno.',
        ),
      ],
      lowerLayerFt === undefined
        ? [
            formatAgl(ceilingFt * 10),
            createText(
              'Heights are coded in hundreds of feet, not thousands.',
              'Las alturas se codifican en cientos de pies, no en miles.',
            ),
          ]
        : [
            formatAgl(lowerLayerFt),
            createText(
              'A FEW or SCT layer is not a ceiling.',
              'Una capa FEW o SCT no es un techo.',
            ),
          ],
    ],
    explanation: createText(
      'The ceiling is the lowest BKN or OVC layer, or the vertical visibility, in hundreds of feet above the ground.',
      'El techo es la capa BKN u OVC más baja, o la visibilidad vertical, en cientos de pies sobre el terreno.',
    ),
  };
}

const CATEGORY_RULES: Record<FlightCategory, Text> = {
  VFR: createText(
    'VFR needs a ceiling above 3,000 ft and more than 5 SM.',
    'VFR requiere un techo de más de 3,000 ft y más de 5 SM.',
  ),
  MVFR: createText(
    'MVFR is a ceiling of 1,000 to 3,000 ft or 3 to 5 SM, with neither lower.',
    'MVFR es un techo de 1,000 a 3,000 ft o de 3 a 5 SM, sin que ninguno sea menor.',
  ),
  IFR: createText(
    'IFR is a ceiling from 500 to below 1,000 ft or 1 to below 3 SM, with neither lower.',
    'IFR es un techo de 500 a menos de 1,000 ft o de 1 a menos de 3 SM, sin que ninguno sea menor.',
  ),
  LIFR: createText(
    'LIFR is a ceiling below 500 ft or less than 1 SM.',
    'LIFR es un techo de menos de 500 ft o menos de 1 SM.',
  ),
};

function draftCategoryQuestion({ conditions }: Metar): QuestionDraft | undefined {
  const category = conditions && findFlightCategory(conditions);
  if (!category) return undefined;
  const options: FlightCategory[] = category === 'LIFR' ? ['MVFR', 'IFR'] : ['VFR', 'MVFR', 'IFR'];
  return {
    stem: createText('What is the flight category?', '¿Cuál es la categoría de vuelo?'),
    answer: createText(category),
    distractors: options
      .filter((option) => option !== category)
      .map((option) => [createText(option), CATEGORY_RULES[option]]),
    explanation: CATEGORY_RULES[category],
    aimLocator: '7-1-7',
  };
}

function draftSpreadQuestion({ temperatureC, dewPointC }: Metar): QuestionDraft | undefined {
  if (temperatureC === undefined || !dewPointC || temperatureC <= dewPointC) return undefined;
  const spreadC = temperatureC - dewPointC;
  return {
    stem: createText(
      'What is the spread between temperature and dew point?',
      '¿Cuál es la diferencia entre la temperatura y el punto de rocío?',
    ),
    answer: createText(`${spreadC} °C`),
    distractors: [
      [
        createText(`${spreadC} °F`),
        createText(
          'METAR temperatures are in Celsius.',
          'Las temperaturas del METAR están en grados Celsius.',
        ),
      ],
      [
        createText(`${formatNumber(temperatureC + dewPointC)} °C`),
        createText(
          'That adds the two values. Subtract them, and read M as minus.',
          'Eso suma los dos valores. Réstalos y lee la M como signo menos.',
        ),
      ],
    ],
    explanation: createText(
      `The temperature is ${formatNumber(temperatureC)} °C and the dew point is ${formatNumber(dewPointC)} °C.`,
      `La temperatura es ${formatNumber(temperatureC)} °C y el punto de rocío es ${formatNumber(dewPointC)} °C.`,
    ),
  };
}

function draftVisibilityQuestion({ conditions, text }: Metar): QuestionDraft | undefined {
  const visibility = conditions?.visibility;
  if (!visibility || visibility.bound || !/\dSM\b/.test(text)) return undefined;
  const distance = formatNumber(visibility.distanceSm, 3);
  const rationale = createText(
    'The group ends in SM, for statute miles.',
    'El grupo termina en SM, que indica millas terrestres.',
  );
  return {
    stem: createText('What is the visibility?', '¿Cuál es la visibilidad?'),
    answer: createText(`${distance} statute miles`, `${distance} millas terrestres`),
    distractors: [
      [createText(`${distance} nautical miles`, `${distance} millas náuticas`), rationale],
      [createText(`${distance} kilometers`, `${distance} kilómetros`), rationale],
    ],
    explanation: createText(
      'Visibility follows the wind group and is in statute miles.',
      'La visibilidad sigue al grupo de viento y se da en millas terrestres.',
    ),
  };
}

const DRAFTERS = [
  draftCeilingQuestion,
  draftWindQuestion,
  draftCategoryQuestion,
  draftSpreadQuestion,
  draftVisibilityQuestion,
];

function completeQuestion(
  draft: QuestionDraft,
  metar: Metar,
  id: string,
  random: RandomSource,
): PlayableQuestion {
  const choices = shuffleItems(random, [
    { text: draft.answer, distractorRationale: undefined },
    ...draft.distractors.map(([text, distractorRationale]) => ({ text, distractorRationale })),
  ]).map((choice, index) => ({ ...choice, key: CHOICE_KEYS[index] ?? 'C' }));
  return {
    id,
    stem: draft.stem,
    choices,
    correctKey: choices.find(({ text }) => text === draft.answer)?.key ?? 'A',
    explanation: draft.explanation,
    figure: { type: 'coded-text', lines: [metar.text] },
    source: { doc: 'AIM', locator: draft.aimLocator ?? REPORT_KEY_LOCATOR },
    topic: 'weather',
  };
}

/** Takes each kind of question in turn, each from the reports in a random order. */
export function createDrillQuestions(
  stations: { ident: string; metar: Metar }[],
  random: RandomSource,
): PlayableQuestion[] {
  const questionsByKind = DRAFTERS.map((draftQuestion, kindIndex) =>
    shuffleItems(random, stations).flatMap(({ ident, metar }) => {
      const draft = draftQuestion(metar);
      const id = `live-weather-${ident}-${metar.issuedAt.getTime()}-${kindIndex}`;
      return draft ? [completeQuestion(draft, metar, id, random)] : [];
    }),
  );
  return stations
    .flatMap((_, roundIndex) => questionsByKind.flatMap((questions) => questions[roundIndex] ?? []))
    .slice(0, QUESTION_COUNT);
}
