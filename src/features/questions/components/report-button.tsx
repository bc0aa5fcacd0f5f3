import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { DeferredContent } from '@/components/deferred-content';
import { IconButton } from '@/components/icon-button';

import { ReportSheet } from './report-sheet';

export function ReportButton({ questionId }: { questionId: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Flag} label="Report a problem" onPress={() => setIsOpen(true)} />
      <DeferredContent>
        <ReportSheet questionId={questionId} visible={isOpen} onClose={() => setIsOpen(false)} />
      </DeferredContent>
    </>
  );
}
