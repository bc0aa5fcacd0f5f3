import { createRequiredContext } from '@/utils/create-required-context';

import type { Services } from './services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
