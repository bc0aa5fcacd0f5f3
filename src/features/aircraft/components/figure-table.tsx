import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { Text } from '@/components/text';
import type { HandbookFigure } from '@/content/aircraft-schema';

import { formatFigure } from '../format-figure';

export function FigureTable({ figures }: { figures: readonly HandbookFigure[] }): ReactElement {
  return (
    <ListGroup>
      {figures.map((figure) => (
        <View key={figure.label} accessible className="flex-row items-center gap-3 p-3">
          <Text tone="muted" className="flex-1">
            {figure.label}
          </Text>
          <Text variant="strong" tabular>
            {formatFigure(figure)}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
