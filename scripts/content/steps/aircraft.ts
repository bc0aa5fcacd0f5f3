import { handbookSchema, type Handbook, type Procedure } from '@/content/aircraft-schema';

import type { ContentStep } from '../context';

const KINDS_WITHOUT_RUN: readonly Procedure['kind'][] = ['light', 'upset'];

function listPositionErrors({ controls }: Handbook, { steps, run }: Procedure): string[] {
  const settings = [
    ...steps.flatMap((step) => step.inputs ?? []),
    ...Object.entries(run?.initialPositions ?? {}).map(([control, position]) => ({
      control,
      positions: [position],
    })),
  ];
  return settings.flatMap(({ control, positions }) => {
    const knownPositions = controls.find(({ id }) => id === control)?.positions ?? [];
    return positions
      .filter((position) => !knownPositions.includes(position))
      .map((position) => `control ${control} has no position ${position}`);
  });
}

function listProcedureErrors(handbook: Handbook, procedure: Procedure): string[] {
  const { id, kind, source, run, steps } = procedure;
  const errors = listPositionErrors(handbook, procedure);
  if (handbook.procedures.find((other) => other.id === id) !== procedure)
    errors.push('duplicate id');
  if (!handbook.sources[source.key]) errors.push(`unknown source key ${source.key}`);
  if (!run && !KINDS_WITHOUT_RUN.includes(kind)) errors.push(`kind ${kind} requires run`);
  if (run && !run.band && steps.some((step) => step.hold)) errors.push('hold requires run.band');
  if (run?.scenarios) {
    const stepNumbers = new Set(run.scenarios.flatMap((scenario) => scenario.stepNumbers));
    if (stepNumbers.size !== steps.length || Math.max(...stepNumbers) !== steps.length) {
      errors.push(`run.scenarios must cover exactly steps 1 to ${steps.length}`);
    }
  }
  return errors.map((message) => `${id}: ${message}`);
}

const step: ContentStep = {
  compile(context) {
    for (const { id, file, value } of context.readYamlDirectory(
      'content/aircraft',
      handbookSchema,
    )) {
      const errors = value.procedures.flatMap((procedure) => listProcedureErrors(value, procedure));
      for (const message of errors) context.reportError(file, message);
      if (errors.length === 0) context.outputs.writeAppData(`aircraft/${id}`, value);
    }
  },
};

export default step;
