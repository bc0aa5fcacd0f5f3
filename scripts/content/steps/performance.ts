import { performanceSchema } from '@/content/performance-schema';

import type { ContentStep } from '../context';

const step: ContentStep = {
  compile(context) {
    const files = context.readYamlDirectory('content/performance', performanceSchema);
    context.outputs.writeAppJson(
      'performance',
      Object.fromEntries(files.map(({ id, value }) => [id, value])),
    );
  },
};

export default step;
