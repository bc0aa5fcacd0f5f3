import { createRequiredContext } from '@/utils/create-required-context';

import type { ApiClient } from './client';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
