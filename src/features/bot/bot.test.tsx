import { fireEvent, screen } from '@testing-library/react-native';

import { createConnectivity } from '@/testing/create-test-services';
import { renderApp } from '@/testing/render-app';

const REPLY = {
  kind: 'study',
  answer: 'You need 45 minutes.',
  citations: [{ doc: '14 CFR 91', locator: '91.151' }],
  quota: { remainingCount: 4 },
};

async function fetchReply(request: Request) {
  if (!request.url.endsWith('/bot')) throw new TypeError('Network request failed');
  return new Response(JSON.stringify(REPLY), { headers: { 'Content-Type': 'application/json' } });
}

describe('the study bot', () => {
  it('answers the question that it was opened with, and names the source', async () => {
    await renderApp({
      route: 'Bot',
      params: { question: 'Night fuel reserve?' },
      services: { fetch: fetchReply, connectivity: createConnectivity(true) },
    });
    expect(await screen.findByRole('button', { name: /14 CFR 91.151/ })).toBeOnTheScreen();
  });

  it('keeps a question that was sent offline, with Retry', async () => {
    await renderApp({ route: 'Bot' });
    fireEvent.press(await screen.findByRole('button', { name: 'What is density altitude?' }));
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
