import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

interface ListenOptions {
  /** Words that the recognizer should favour, such as fix names. */
  vocabulary?: string[];
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
}

export interface SpeechRecognition {
  /** Resolves to `false` when the microphone is denied or the device has no recognizer. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the final transcript after `stop()`. Rejects when recognition fails. */
  listen(options: ListenOptions): Promise<string>;
  stop(): void;
}

export const deviceSpeechRecognition: SpeechRecognition = {
  async requestPermission() {
    if (!recognizer.isRecognitionAvailable()) return false;
    return (await recognizer.requestPermissionsAsync()).granted;
  },
  listen: ({ vocabulary, onTranscript }) =>
    new Promise((resolve, reject) => {
      // Continuous recognition starts a new segment after each final result.
      let finishedSegments = '';
      let transcript = '';
      const subscriptions = [
        recognizer.addListener('result', ({ results, isFinal }) => {
          transcript = `${finishedSegments} ${results[0]?.transcript ?? ''}`.trim();
          if (isFinal) finishedSegments = transcript;
          onTranscript(transcript);
        }),
        recognizer.addListener('error', ({ error, message }) => {
          if (error !== 'no-speech') reject(new Error(`speech recognition ${error}: ${message}`));
        }),
        recognizer.addListener('end', () => {
          subscriptions.forEach((subscription) => subscription.remove());
          resolve(transcript);
        }),
      ];
      recognizer.start({
        lang: 'en-US',
        interimResults: true,
        continuous: true,
        contextualStrings: vocabulary,
      });
    }),
  stop: () => recognizer.stop(),
};
