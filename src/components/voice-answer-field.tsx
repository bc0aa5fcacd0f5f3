import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { useServices } from '@/services/services-context';

import { Button } from './button';
import { Notice } from './notice';
import { TextField } from './text-field';

type RecordingStatus = 'idle' | 'starting' | 'listening' | 'denied' | 'failed';

interface VoiceAnswerFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Words that the recognizer should favour. */
  vocabulary?: string[];
  maxLength?: number;
}

/**
 * A text field that can be dictated into. A recording is appended to the text and stops when the
 * field unmounts, so give each question's field its own `key`.
 */
export function VoiceAnswerField({
  label,
  value,
  onChangeText,
  vocabulary,
  maxLength = 1000,
}: VoiceAnswerFieldProps): ReactElement {
  const { speech, speechRecognition } = useServices();
  const [status, setStatus] = useState<RecordingStatus>('idle');
  const isMounted = useRef(false);
  const isListening = status === 'listening';

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (isListening) return () => speechRecognition.stop();
  }, [isListening, speechRecognition]);

  function appendTranscript(transcript: string): void {
    if (isMounted.current) onChangeText(`${value} ${transcript}`.trim().slice(0, maxLength));
  }

  async function recordAnswer(): Promise<RecordingStatus> {
    setStatus('starting');
    if (!(await speechRecognition.requestPermission())) return 'denied';
    if (!isMounted.current) return 'idle';
    // The microphone would otherwise hear the question being read out.
    speech.stop();
    setStatus('listening');
    const transcript = await speechRecognition.listen({
      vocabulary,
      onTranscript: appendTranscript,
    });
    appendTranscript(transcript);
    return transcript === '' ? 'failed' : 'idle';
  }

  return (
    <View className="gap-3">
      {status === 'denied' && (
        <Notice
          icon={MicOff}
          message="The microphone is off, so type your answer."
          action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      {status === 'failed' && (
        <Notice tone="warning" message="Nothing came through. Record again, or type it." />
      )}
      <TextField
        multiline
        label={label}
        placeholder={isListening ? 'Listening…' : 'Record it or type it'}
        value={value}
        onChangeText={onChangeText}
        maxLength={maxLength}
        editable={!isListening}
        autoCorrect={false}
      />
      {isListening ? (
        <Button
          label="Stop recording"
          icon={Square}
          tone="danger"
          onPress={() => speechRecognition.stop()}
        />
      ) : (
        <Button
          label="Record"
          icon={Mic}
          variant="outline"
          loading={status === 'starting'}
          onPress={() => void recordAnswer().then(setStatus, () => setStatus('failed'))}
        />
      )}
    </View>
  );
}
