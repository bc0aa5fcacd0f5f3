import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Figure } from '@/content/figure-schema';

import { Card } from '../card';
import { Icon } from '../icon';
import { ModalRoot } from '../modal-root';
import { Screen } from '../screen';
import { Text } from '../text';
import { ZoomableView } from '../zoomable-view';
import { FigureView } from './figure-view';

/** Screen gutters plus the card's padding and border, assumed until the first layout. */
const ESTIMATED_INSET = 60;
const MAX_VIEWER_WIDTH = 720;

export function FigureCard({ figure }: { figure: Figure }): ReactElement {
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width - ESTIMATED_INSET);
  const [isExpanded, setIsExpanded] = useState(false);
  const title =
    figure.type === 'official'
      ? `${figure.kind === 'legend' ? 'Legend' : 'Figure'} ${figure.number}`
      : 'Figure';
  const closeViewer = (): void => setIsExpanded(false);

  // Coded text is already legible, and must stay readable by a screen reader.
  if (figure.type === 'coded-text') {
    return (
      <Card padding="compact">
        <FigureView figure={figure} />
      </Card>
    );
  }
  return (
    <Card padding="compact">
      <Pressable
        role="button"
        aria-label={`Enlarge ${title.toLowerCase()}`}
        className="items-center active:opacity-80"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPress={() => setIsExpanded(true)}
      >
        <FigureView
          figure={figure}
          width={width}
          maxHeight={Math.max(180, windowSize.height * 0.26)}
        />
        <View className="absolute -bottom-1.5 -right-1.5 rounded-xl bg-card p-1.5">
          <Icon icon={Maximize2} size={20} />
        </View>
      </Pressable>
      {isExpanded && (
        <ModalRoot fade onClose={closeViewer}>
          <Screen header="close" title={title} scroll={false} padded={false} onBack={closeViewer}>
            <ZoomableView>
              <FigureView
                figure={figure}
                width={Math.min(windowSize.width, MAX_VIEWER_WIDTH) - 16}
                maxHeight={windowSize.height * 0.72}
              />
            </ZoomableView>
            <Text variant="caption" tone="muted" className="p-3 text-center">
              Pinch or double-tap to zoom
            </Text>
          </Screen>
        </ModalRoot>
      )}
    </Card>
  );
}
