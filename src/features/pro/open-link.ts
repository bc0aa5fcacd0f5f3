import { openURL } from 'expo-linking';

import type { Schemas } from '@/api/schemas';
import { showToast } from '@/components/toast';

/** Only a store can cancel or change its subscriptions. */
export const SUBSCRIPTION_PAGE_URLS: Record<Schemas['StoreName'], string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

export function openLink(url: string): void {
  openURL(url).catch(() => showToast({ message: 'Could not open the page.', tone: 'danger' }));
}
