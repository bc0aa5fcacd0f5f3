import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';

import { FONT_SIZE_STEP, MAX_FONT_SIZE, MIN_FONT_SIZE, useReaderFontSize } from '../text-size';

/** Undimmed, so that the page behind it previews the size. */
export function TextSizeSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactElement {
  const [fontSize, setFontSize] = useReaderFontSize();
  return (
    <Sheet visible={visible} title="Reading" dimmed={false} onClose={onClose}>
      <Stepper
        label="Text size"
        value={fontSize}
        min={MIN_FONT_SIZE}
        max={MAX_FONT_SIZE}
        step={FONT_SIZE_STEP}
        onChange={setFontSize}
      />
    </Sheet>
  );
}
