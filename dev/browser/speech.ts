import type { Speech } from '@/services/speech';
import type { SpeechRecognition } from '@/services/speech-recognition';

import { getPreviewSetting } from './preview-settings';

const SILENT_DURATION_MS = 600;

/** A browser with no voices never reports the end of an utterance, so it gets a short pause. */
export const browserSpeech: Speech = {
  speak: (text, options) =>
    new Promise((resolve) => {
      if (speechSynthesis.getVoices().length === 0) {
        setTimeout(resolve, SILENT_DURATION_MS);
        return;
      }
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, options, {
        lang: 'en-US',
        onend: () => resolve(),
        onerror: () => resolve(),
      });
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};

/** Hears the `transcript` preview setting. */
export function createBrowserSpeechRecognition(): SpeechRecognition {
  let finishListening: (() => void) | undefined;
  return {
    requestPermission: async () => getPreviewSetting('transcript') !== null,
    listen: ({ onTranscript }) =>
      new Promise((resolve) => {
        const transcript = getPreviewSetting('transcript') ?? '';
        onTranscript(transcript);
        finishListening = () => resolve(transcript);
      }),
    stop: () => finishListening?.(),
  };
}
