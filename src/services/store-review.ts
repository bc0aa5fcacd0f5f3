import { isAvailableAsync, requestReview } from 'expo-store-review';

export interface StoreReview {
  requestReview(): Promise<void>;
}

export const deviceStoreReview: StoreReview = {
  async requestReview() {
    if (await isAvailableAsync()) await requestReview();
  },
};
