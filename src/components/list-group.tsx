import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';

/** One card with a divider between its rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="none">
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View className={rowIndex > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </Card>
  );
}
