import { listPlaceholders, readbackFileSchema, type CallPattern } from '@/content/readback-schema';

import type { ContentStep } from '../context';

const FILE = 'content/readbacks.yaml';

const step: ContentStep = {
  compile(context) {
    const { elements = {}, patterns = [] } = context.readYamlFile(FILE, readbackFileSchema) ?? {};
    const compiledPatterns = patterns.map((pattern): CallPattern => {
      const readback = pattern.readback.flatMap((elementId) => {
        const element = elements[elementId];
        const templates = element ? [element.say, ...element.accept] : [];
        const isInCall = templates
          .flatMap(listPlaceholders)
          .every((name) => pattern.call.includes(`{${name}}`));
        if (element && isInCall) return [element];
        context.reportError(
          FILE,
          `"${pattern.call}": element ${elementId} is undefined or not in the call`,
        );
        return [];
      });
      return { ...pattern, readback };
    });
    context.outputs.writeAppData('readbacks', compiledPatterns);
  },
};

export default step;
