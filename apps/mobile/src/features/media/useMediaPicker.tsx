import { MEDIA_ERRORS } from '@airfield/domain/media/errors';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../ui/toast.ts';
import { MediaPickerSheet, type MediaPickerOptions } from './MediaPickerSheet.tsx';

/** Offers the camera, the library and documents. Render `pickerSheet`; `onPick` gets files with their media ids. */
export function useMediaPicker(options: MediaPickerOptions): {
  openPicker: () => void;
  pickerSheet: ReactElement | null;
} {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openPicker() {
      Keyboard.dismiss();
      if (options.maxCount > 0) setIsOpen(true);
      else
        showToast({
          tone: 'warning',
          title: 'No more files fit',
          body: MEDIA_ERRORS.media_limit_reached.message,
        });
    },
    pickerSheet: isOpen ? <MediaPickerSheet {...options} onClose={() => setIsOpen(false)} /> : null,
  };
}
