import { z } from 'zod';

import { defineLocalValue, useLocalValue } from '@/sync';

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 24;
export const FONT_SIZE_STEP = 2;

const DEFAULT_FONT_SIZE = 16;
const LINE_HEIGHT_RATIO = 1.55;

const fontSizeValue = defineLocalValue({
  name: 'libraryFontSize',
  schema: z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
});

export function useReaderFontSize(): [fontSize: number, setFontSize: (fontSize: number) => void] {
  const [fontSize, setFontSize] = useLocalValue(fontSizeValue);
  return [fontSize ?? DEFAULT_FONT_SIZE, setFontSize];
}

export function useIsReaderFontSizeLoaded(): boolean {
  return useLocalValue(fontSizeValue)[0] !== undefined;
}

export function getFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
