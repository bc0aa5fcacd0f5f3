import { speak, stop } from 'expo-speech';

export interface Speech {
  /** Resolves when the text has been spoken, stopped or has failed; it is always on screen too. */
  speak(text: string, options?: { rate?: number }): Promise<void>;
  stop(): void;
}

export const deviceSpeech: Speech = {
  speak: (text, options) =>
    new Promise((resolve) => {
      speak(text, {
        ...options,
        language: 'en-US',
        // On iOS the app's session obeys the silent switch and stays in recording mode after dictation.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: () => resolve(),
      });
    }),
  stop() {
    void stop();
  },
};
