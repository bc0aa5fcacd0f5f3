import { useNavigation, StackActions } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { findDocument } from '@/content/documents';
import { splitByKeyTerms } from '@/content/key-terms';

const SECTION_REFERENCE_PATTERN = /((?:§|14 CFR(?: [Ss]ection)?)\s?\d+\.\d+)/;

/** Turns "§ 91.157" into a link when the Library has that part. */
function LinkedText({ text }: { text: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {text.split(SECTION_REFERENCE_PATTERN).map((part, index) => {
        const [locator, partNumber] = (index % 2 === 1 && /(\d+)\.\d+$/.exec(part)) || [];
        const doc = partNumber && findDocument(`14 CFR ${partNumber}`)?.doc;
        if (!doc) return <Fragment key={index}>{part}</Fragment>;
        return (
          <NativeText
            key={index}
            role="link"
            className="text-primary-text underline"
            onPress={() =>
              navigation.dispatch(StackActions.push('LibraryReader', { doc, locator }))
            }
          >
            {part}
          </NativeText>
        );
      })}
    </>
  );
}

interface HighlightedTextProps {
  text: string;
  keyTerms: string[];
  linksSections?: boolean;
}

/** The children of a Text, with each key term marked. */
export function HighlightedText({
  text,
  keyTerms,
  linksSections = false,
}: HighlightedTextProps): ReactElement {
  return (
    <>
      {splitByKeyTerms(text, keyTerms).map((segment, index) => {
        if (segment.isKeyTerm) {
          return (
            <NativeText
              key={index}
              testID="key-term"
              className="bg-warning font-extrabold text-on-warning"
            >
              {segment.text}
            </NativeText>
          );
        }
        return linksSections ? (
          <LinkedText key={index} text={segment.text} />
        ) : (
          <Fragment key={index}>{segment.text}</Fragment>
        );
      })}
    </>
  );
}
