import { type Scenario, scenarioSchema } from '@/content/scenario-schema';

import type { ContentStep } from '../context';
import { listBranchErrors } from '../scenarios/check-branches';
import { resolveCitation } from '../sources/citations';

const ATTITUDE_CITATION = {
  doc: 'FAA-H-8083-25C',
  locator: '2-5',
  keyTerms: ['Five Hazardous Attitudes', 'Antidote'],
};

const step: ContentStep = {
  compile(context) {
    const scenarios = context
      .readYamlDirectory('content/scenarios', scenarioSchema)
      .sort((first, second) => first.value.order - second.value.order)
      .flatMap(({ id, file, value }): Scenario[] => {
        const errors = listBranchErrors(value);
        for (const message of errors) context.reportError(file, message);
        if (errors.length > 0) return [];
        const lessons = value.lessons.map((lesson) => ({
          ...lesson,
          source: resolveCitation(context, lesson.source, {
            file,
            itemId: lesson.id,
            authoredTexts: [lesson.text],
          }),
        }));
        const attitudeSource = resolveCitation(context, ATTITUDE_CITATION, { file, itemId: id });
        return [{ ...value, id, lessons, attitudeSource }];
      });
    context.outputs.writeAppData('scenarios', scenarios);
    context.reportLines.push(`Scenarios: ${scenarios.length}`);
  },
};

export default step;
