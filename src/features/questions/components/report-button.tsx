import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/icon-button';

import { ReportSheet } from './report-sheet';

export function ReportButton({ questionId }: { questionId: string }): ReactElement {
  // The sheet's form is created on the first press, and keeps its draft after closing.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  return (
    <>
      <IconButton icon={Flag} label="Report a problem" onPress={() => setSheetState('open')} />
      {sheetState !== 'unmounted' && (
        <ReportSheet
          questionId={questionId}
          visible={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
        />
      )}
    </>
  );
}
