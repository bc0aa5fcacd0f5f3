import { showToast } from './toast';

/** Reports a failed write to the device's storage. */
export function showSaveError(): void {
  showToast({
    message: 'Could not save to this phone. Free up some storage and try again.',
    tone: 'danger',
  });
}
