import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { CodeStep } from '../components/code-step';
import { EmailStep } from '../components/email-step';

export function SignInScreen({ footer }: { footer?: ReactElement }): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  );
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <QueryClientProvider client={queryClient}>
      {isCodeSent ? (
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} footer={footer} onCodeSent={showCodeStep} />
      )}
    </QueryClientProvider>
  );
}
