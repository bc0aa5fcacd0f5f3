/** The AsyncStorage key, which is `localStorage`'s in the preview. The e2e flows write it. */
export const STORE_BEHAVIOR_KEY = 'runup-dev:store-behavior';

export const STORE_BEHAVIOR_LABELS = {
  purchased: 'Succeeds',
  cancelled: 'Cancelled',
  failed: 'Fails',
  pending: 'Pending',
  unavailable: 'No products',
};

export type StoreBehavior = keyof typeof STORE_BEHAVIOR_LABELS;
