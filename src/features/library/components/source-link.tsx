import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { ColorIcon } from '@/components/color-icon';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatCitationLabel, getChapterTitle } from '@/content/citations';
import { findDocument } from '@/content/documents';
import type { ResolvedCitation } from '@/content/study-schema';

interface SourceLinkProps {
  citation: Pick<ResolvedCitation, 'doc' | 'locator'> & Partial<ResolvedCitation>;
  /** Replaces the navigation, for a link inside a sheet that has to close first. */
  onPress?: () => void;
}

/** A row that names a source and opens the Library reader there. */
export function SourceLink({ citation, onPress }: SourceLinkProps): ReactElement {
  const navigation = useNavigation();
  const { doc, locator, keyTerms } = citation;
  const libraryDocument = findDocument(doc);
  const label = libraryDocument
    ? formatCitationLabel(libraryDocument, locator)
    : `${doc} ${locator}`;
  const heading =
    citation.heading ??
    (libraryDocument && (getChapterTitle(libraryDocument, locator) ?? libraryDocument.title));

  return (
    <PressableCard
      label={heading ? `${label}, ${heading}` : label}
      padding="compact"
      contentClassName="flex-row items-center gap-3"
      onPress={onPress ?? (() => navigation.navigate('LibraryReader', { doc, locator, keyTerms }))}
    >
      <ColorIcon name="blue-book" size={32} />
      <View className="flex-1">
        <Text variant="strong" tone="primary">
          {label}
        </Text>
        {heading ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {heading}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} />
    </PressableCard>
  );
}
