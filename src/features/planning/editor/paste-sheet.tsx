import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';

import type { Waypoint } from '../plan';
import { parseRoute } from './find-waypoints';
import { useWaypointSources } from './use-waypoint-sources';

const MAX_ROUTE_TEXT_LENGTH = 400;

interface PasteSheetProps {
  visible: boolean;
  onSubmit: (waypoints: Waypoint[]) => void;
  onClose: () => void;
}

export function PasteSheet({ visible, onSubmit, onClose }: PasteSheetProps): ReactElement {
  const sources = useWaypointSources();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitRoute(): void {
    if (!sources) return;
    const result = parseRoute(sources, text);
    if ('errorMessage' in result) return setErrorMessage(result.errorMessage);
    onSubmit(result.waypoints);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Paste a route"
      onClose={onClose}
      footer={<Button label="Use this route" loading={!sources} onPress={submitRoute} />}
    >
      <TextField
        label="Route text"
        hint="Identifiers in order, such as KPAO KLVK KTCY"
        value={text}
        error={errorMessage}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_ROUTE_TEXT_LENGTH}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
      />
    </Sheet>
  );
}
