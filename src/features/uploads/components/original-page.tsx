import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useSession } from '@/api/session';
import { useIsOnline } from '@/api/use-is-online';
import { Card } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { ZoomableView } from '@/components/zoomable-view';
import { useServices } from '@/services/services-context';

import type { StoredChecklist } from '../own-checklists';

function PageImage({ jobId, pageNumber }: { jobId: string; pageNumber: number }): ReactElement {
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/uploads/${jobId}/pages/${pageNumber}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, jobId, pageNumber, token],
  );

  if (status === 'failed') {
    return (
      <View className="flex-1 justify-center p-3">
        <Notice
          tone="warning"
          message={isOnline ? 'Could not load this page.' : 'Needs connection to load this page.'}
          action={{ label: 'Retry', onPress: () => setStatus('loading') }}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 justify-center bg-track">
      <DeferredContent>
        <ZoomableView>
          <Image
            source={source}
            accessibilityLabel={`Original page ${pageNumber}`}
            contentFit="contain"
            allowDownscaling={false}
            style={{ width: '100%', height: '100%' }}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </ZoomableView>
      </DeferredContent>
      {status === 'loading' && (
        <ActivityIndicator style={{ position: 'absolute', alignSelf: 'center' }} />
      )}
    </View>
  );
}

interface PageViewerProps {
  checklist: StoredChecklist;
  pageNumber: number;
  onPageChange: (pageNumber: number) => void;
  trailing?: ReactNode;
}

function PageViewer({
  checklist: { id, pageCount = 1 },
  pageNumber,
  onPageChange,
  trailing,
}: PageViewerProps): ReactElement {
  return (
    <Card padding="none" className="flex-1 overflow-hidden">
      <PageImage key={pageNumber} jobId={id} pageNumber={pageNumber} />
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          disabled={pageNumber <= 1}
          onPress={() => onPageChange(pageNumber - 1)}
        />
        <Text variant="caption" weight="bold" tone="muted" className="flex-1 text-center">
          {`Page ${pageNumber} of ${pageCount}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          disabled={pageNumber >= pageCount}
          onPress={() => onPageChange(pageNumber + 1)}
        />
        {trailing}
      </View>
    </Card>
  );
}

interface OriginalPageProps {
  checklist: StoredChecklist;
  initialPageNumber?: number;
}

/** A zoomable page of the uploaded file. It fills its parent, and enlarges into a sheet. */
export function OriginalPage({
  checklist,
  initialPageNumber = 1,
}: OriginalPageProps): ReactElement {
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const viewerProps = { checklist, pageNumber, onPageChange: setPageNumber };
  return (
    <>
      <PageViewer
        {...viewerProps}
        trailing={
          <IconButton
            icon={Maximize}
            label="Enlarge page"
            tone="primary"
            onPress={() => setIsEnlarged(true)}
          />
        }
      />
      <Sheet
        visible={isEnlarged}
        title="Original"
        scroll={false}
        onClose={() => setIsEnlarged(false)}
      >
        <PageViewer {...viewerProps} />
        <Text variant="small" tone="muted" className="text-center">
          Pinch or double-tap to zoom.
        </Text>
      </Sheet>
    </>
  );
}
