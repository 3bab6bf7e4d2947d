import { showToast } from '../ui/toast.ts';

/** Runs a write to the phone's storage. If it throws, tells the user and returns false. */
export function tryToStore(writeValue: () => void): boolean {
  try {
    writeValue();
    return true;
  } catch {
    showToast({
      tone: 'danger',
      title: 'Not saved',
      body: 'This phone’s storage may be full. Free some space and try again.',
    });
    return false;
  }
}
