import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { formatCitationLabel } from '@/content/citations';
import { findDocument } from '@/content/documents';

import type { PageReference } from '../recent-pages';
import { DocumentCover } from './document-cover';

const COLLAPSED_PAGE_COUNT = 2;

/** A titled list of bookmarked or recent pages. Renders nothing when `pages` is empty. */
export function PageList({
  title,
  pages,
}: {
  title: string;
  pages: PageReference[];
}): ReactElement | null {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (pages.length === 0) return null;
  const action = {
    label: isExpanded ? 'Show fewer' : `All ${pages.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionLabel
        title={title}
        action={pages.length > COLLAPSED_PAGE_COUNT ? action : undefined}
      />
      <ListGroup>
        {(isExpanded ? pages : pages.slice(0, COLLAPSED_PAGE_COUNT)).map(
          ({ doc, locator, heading }) => {
            const libraryDocument = findDocument(doc);
            return (
              libraryDocument && (
                <ListRow
                  key={`${doc} ${locator}`}
                  variant="plain"
                  leading={<DocumentCover libraryDocument={libraryDocument} width={34} />}
                  title={formatCitationLabel(libraryDocument, locator)}
                  subtitle={heading}
                  onPress={() => navigation.navigate('LibraryReader', { doc, locator })}
                />
              )
            );
          },
        )}
      </ListGroup>
    </>
  );
}
