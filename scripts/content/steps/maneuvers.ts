import {
  type CitedText,
  type Maneuver,
  type ManeuverFile,
  maneuverSchema,
  type ManeuverStandard,
  type ManeuverSummary,
  type SpinAwareness,
  spinAwarenessSchema,
} from '@/content/maneuver-schema';

import type { ContentContext, ContentFile, ContentStep } from '../context';
import {
  compileFlight,
  downsampleAnimation,
  getKeyframeProgress,
} from '../maneuvers/compile-flight';
import { verifyAcsCodes } from '../sources/acs-validation';
import { resolveCitation } from '../sources/citations';

const SPIN_AWARENESS_FILE = 'content/spin-awareness.yaml';
const THUMBNAIL_FRAME_STEP = 3;

function resolveTexts(
  context: ContentContext,
  file: string,
  texts: ManeuverFile['steps'],
): CitedText[] {
  return texts.map(({ text, source }) => ({
    text,
    source: resolveCitation(context, source, { file, itemId: text, authoredTexts: [text] }),
  }));
}

function resolveStandard(
  context: ContentContext,
  file: string,
  { certificate, doc, tolerances }: ManeuverFile['standards'][number],
): ManeuverStandard {
  return {
    certificate,
    tolerances: tolerances.map(({ label, limit, acsCode, page }) => {
      const item = { file, itemId: `${certificate} ${label}` };
      verifyAcsCodes(context, [acsCode], item);
      const source = resolveCitation(context, { doc, locator: page, keyTerms: [limit] }, item);
      return { label, limit, acsCode, source };
    }),
  };
}

function compileManeuver(
  context: ContentContext,
  { id, file, value }: ContentFile<ManeuverFile>,
): Maneuver {
  return {
    id,
    title: value.title,
    group: value.group,
    isFree: value.standards.some(({ certificate }) => certificate === 'private'),
    animation: compileFlight(value.flight),
    standards: value.standards.map((standard) => resolveStandard(context, file, standard)),
    steps: resolveTexts(context, file, value.steps),
    errors: resolveTexts(context, file, value.errors),
  };
}

function summarizeManeuver({ id, title, group, isFree, animation }: Maneuver): ManeuverSummary {
  return {
    id,
    title,
    group,
    isFree,
    animation: downsampleAnimation(animation, THUMBNAIL_FRAME_STEP),
  };
}

function compileSpinAwareness(context: ContentContext): SpinAwareness | undefined {
  const file = SPIN_AWARENESS_FILE;
  const value = context.readYamlFile(file, spinAwarenessSchema);
  if (!value) return undefined;
  const animation = compileFlight(value.flight);
  return {
    animation,
    criticalAngleOfAttackDeg: value.criticalAngleOfAttackDeg,
    keyframes: value.keyframes.map((keyframe) => ({
      ...keyframe,
      progress: getKeyframeProgress(animation, keyframe.id),
    })),
    recoverySteps: resolveTexts(context, file, value.recoverySteps),
    drill: value.drill.map((question) => ({
      ...question,
      source: resolveCitation(context, question.source, {
        file,
        itemId: question.id,
        authoredTexts: [question.explanation],
      }),
    })),
  };
}

const step: ContentStep = {
  compile(context) {
    const maneuvers = context
      .readYamlDirectory('content/maneuvers', maneuverSchema)
      .sort((first, second) => first.value.order - second.value.order)
      .map((maneuverFile) => compileManeuver(context, maneuverFile));
    for (const maneuver of maneuvers) {
      context.outputs.writeAppData(`maneuvers/${maneuver.id}`, maneuver);
    }
    context.outputs.writeAppData('maneuver-summaries', maneuvers.map(summarizeManeuver));
    context.reportLines.push(`Maneuvers: ${maneuvers.length}`);

    const spinAwareness = compileSpinAwareness(context);
    if (spinAwareness) context.outputs.writeAppData('spin-awareness', spinAwareness);
  },
};

export default step;
