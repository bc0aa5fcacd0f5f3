export { createStoreBilling as createFakeBilling } from '@/services/billing';
export const BillingPanel = (): null => null;
