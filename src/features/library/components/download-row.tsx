import type { LucideIcon } from 'lucide-react-native';
import DownloadIcon from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';

import { describeDownload } from '../downloads/download-labels';
import type { FileKind } from '../downloads/stored-files';
import type { Download } from '../downloads/use-download';

const FILE_KINDS = {
  text: { title: 'Offline text', noun: 'text', icon: 'open-book' },
  pdf: { title: 'Original PDF', noun: 'PDF', icon: 'page-facing-up' },
} as const;

const ACTIONS: Partial<Record<Download['state'], { verb: string; icon: LucideIcon }>> = {
  available: { verb: 'Download', icon: DownloadIcon },
  outdated: { verb: 'Download', icon: DownloadIcon },
  downloading: { verb: 'Pause', icon: Pause },
  paused: { verb: 'Resume', icon: Play },
};

export function DownloadRow({
  kind,
  download,
}: {
  kind: FileKind;
  download: Download;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, noun, icon } = FILE_KINDS[kind];
  const { state, receivedBytes, sizeBytes } = download;
  const action = ACTIONS[state];
  const isStored = state === 'paused' || state === 'complete' || state === 'outdated';

  function removeDownload(): void {
    setIsConfirming(false);
    download.remove();
  }

  return (
    <>
      <ListRow
        variant="plain"
        icon={state === 'complete' ? 'check-mark-button' : icon}
        tone={state === 'complete' ? 'success' : 'primary'}
        title={title}
        subtitle={describeDownload(download)}
        trailing={
          <View className="flex-row">
            {isStored && (
              <IconButton
                icon={Trash}
                label={`Remove ${noun}`}
                onPress={() => setIsConfirming(true)}
              />
            )}
            {action && (
              <IconButton
                icon={action.icon}
                label={`${action.verb} ${noun}`}
                variant="tinted"
                tone="primary"
                onPress={state === 'downloading' ? download.pause : download.start}
              />
            )}
          </View>
        }
      >
        {(state === 'downloading' || state === 'paused') && (
          <ProgressBar
            label={`${title} download`}
            value={receivedBytes / sizeBytes}
            height={8}
            className="mt-1.5"
          />
        )}
      </ListRow>
      <Dialog
        visible={isConfirming}
        title="Remove this download?"
        message="Your bookmarks stay, and so do the pages that your lessons cite."
        confirmLabel="Remove"
        tone="danger"
        onConfirm={removeDownload}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
