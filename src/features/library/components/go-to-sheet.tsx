import { useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import type { ContentsEntry, LibraryDocument } from '@/content/document-schema';

import { findContentsEntry } from '../contents';

interface GoToSheetProps {
  visible: boolean;
  libraryDocument: LibraryDocument;
  contents: ContentsEntry[];
  onClose(): void;
  /** Called after the sheet has closed. */
  onSelect(locator: string): void;
}

export function GoToSheet({
  visible,
  libraryDocument,
  contents,
  onClose,
  onSelect,
}: GoToSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const selectedLocator = useRef<string>(undefined);
  const { locatorKind, shortTitle } = libraryDocument;
  const exampleLocator = contents[Math.floor(contents.length / 3)]?.locator;

  function submitLocator(): void {
    selectedLocator.current = findContentsEntry(libraryDocument, contents, text)?.locator;
    if (selectedLocator.current) onClose();
    else setError(`No such ${locatorKind} in ${shortTitle}. Try one like ${exampleLocator}.`);
  }

  function handleDismissed(): void {
    if (selectedLocator.current) onSelect(selectedLocator.current);
    selectedLocator.current = undefined;
    setText('');
    setError(undefined);
  }

  return (
    <Sheet
      visible={visible}
      title={`Go to ${locatorKind}`}
      onClose={onClose}
      onDismissed={handleDismissed}
      footer={<Button label="Go" disabled={text.trim() === ''} onPress={submitLocator} />}
    >
      <TextField
        autoFocus
        label={locatorKind === 'term' ? 'Term' : `Number of the ${locatorKind}`}
        placeholder={exampleLocator}
        value={text}
        error={error}
        autoCorrect={false}
        autoCapitalize="none"
        keyboardType={locatorKind === 'term' ? 'default' : 'numbers-and-punctuation'}
        returnKeyType="go"
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmitEditing={submitLocator}
      />
    </Sheet>
  );
}
