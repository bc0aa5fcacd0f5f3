import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

import type { PageText } from '../use-library-page';

interface TextAbsenceNoticeProps {
  text: Exclude<PageText, { status: 'ready' }>;
  hasStudyMaterial: boolean;
}

/** Says why a page is shown without its official text. */
export function TextAbsenceNotice({
  text,
  hasStudyMaterial,
}: TextAbsenceNoticeProps): ReactElement {
  switch (text.status) {
    case 'loading':
      return (
        <Notice
          tone="neutral"
          message="Loading the official text. These are our own notes on it."
        />
      );
    case 'error':
      return (
        <Notice
          tone="danger"
          message="The official text did not load. These are our own notes on it."
          action={{ label: 'Retry', onPress: text.retry }}
        />
      );
    case 'offline':
      return (
        <Notice message="The official text is not on this phone. These are our own notes on it, with a link to the official copy." />
      );
    case 'missing':
      return hasStudyMaterial ? (
        <Notice message="The official text is not in the app. These are our own notes on it, with a link to the official copy." />
      ) : (
        <Notice message="The official text of this page is not in the app. You can read it in the official copy below." />
      );
  }
}
