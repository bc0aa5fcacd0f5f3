import { createRequiredContext } from '@/utils/create-required-context';

import type { Account } from './open-account';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
