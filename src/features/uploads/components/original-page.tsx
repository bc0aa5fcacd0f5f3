import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useSession } from '@/api/session';
import { useIsOnline } from '@/api/use-is-online';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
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
      {status === 'loading' && (
        <ActivityIndicator style={{ position: 'absolute', alignSelf: 'center' }} />
      )}
    </View>
  );
}

interface OriginalPageProps {
  checklist: StoredChecklist;
  initialPageNumber?: number;
}

/** A zoomable page of the uploaded file. It fills its parent. */
export function OriginalPage({
  checklist: { id, pageCount = 1 },
  initialPageNumber = 1,
}: OriginalPageProps): ReactElement {
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  return (
    <Card padding="none" className="flex-1 overflow-hidden">
      <PageImage key={pageNumber} jobId={id} pageNumber={pageNumber} />
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          disabled={pageNumber <= 1}
          onPress={() => setPageNumber(pageNumber - 1)}
        />
        <Text variant="caption" weight="bold" tone="muted" className="flex-1 text-center">
          {`Page ${pageNumber} of ${pageCount} · pinch to zoom`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          disabled={pageNumber >= pageCount}
          onPress={() => setPageNumber(pageNumber + 1)}
        />
      </View>
    </Card>
  );
}
