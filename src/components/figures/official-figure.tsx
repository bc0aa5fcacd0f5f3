import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { Figure } from '@/content/figure-schema';
import { getOfficialFigure } from '@/content/official-figures';
import { illustrationColors } from '@/theme/illustration-colors';

import { Text } from '../text';

interface OfficialFigureProps {
  figure: Extract<Figure, { type: 'official' }>;
  width: number;
  maxHeight: number;
}

export function OfficialFigure({ figure, width, maxHeight }: OfficialFigureProps): ReactElement {
  const image = getOfficialFigure(figure);
  const label = `FAA testing supplement ${figure.kind} ${figure.number}`;
  if (!image) {
    return (
      <Text variant="caption" tone="muted" className="p-6 text-center">
        {label} is not included in this version of the app.
      </Text>
    );
  }
  const scale = Math.min(width / image.width, maxHeight / image.height);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={image.source}
      contentFit="contain"
      // Decoding at full size keeps chart text sharp when zoomed.
      allowDownscaling={false}
      style={{
        width: image.width * scale,
        height: image.height * scale,
        borderRadius: 8,
        backgroundColor: illustrationColors.white,
      }}
    />
  );
}
