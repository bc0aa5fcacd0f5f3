import type { ReactElement } from 'react';

import type { ResolvedCitation } from '@/content/study-schema';
import { SourceLink } from '@/features/library';
import { groupBy } from '@/utils/group-by';

/** One link for each cited page, which highlights the key terms of all its citations. */
export function SourceLinks({ citations }: { citations: ResolvedCitation[] }): ReactElement {
  return (
    <>
      {[...groupBy(citations, ({ label }) => label)].map(([label, pageCitations]) => {
        const [first] = pageCitations;
        const keyTerms = pageCitations.flatMap((citation) => citation.keyTerms);
        return first && <SourceLink key={label} citation={{ ...first, keyTerms }} />;
      })}
    </>
  );
}
