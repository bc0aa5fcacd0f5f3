import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface TileGridProps {
  columnCount?: number;
  children: ReactNode;
}

export function TileGrid({ columnCount = 2, children }: TileGridProps): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(Children.toArray(children), (tile) => (
        <View className="p-1.5" style={{ width: `${Math.floor(10000 / columnCount) / 100}%` }}>
          {tile}
        </View>
      ))}
    </View>
  );
}
