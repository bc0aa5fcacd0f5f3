import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '@/services/services-context';
import { slideSpring } from '@/theme/motion';
import { useThemeColors } from '@/theme/theme-provider';

import { Text } from './text';

const ICON_SIZE = 26;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  const { haptics } = useServices();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / state.routes.length;
  const indicatorIndex = useSharedValue(state.index);
  useEffect(() => {
    indicatorIndex.set(withSpring(state.index, slideSpring));
  }, [indicatorIndex, state.index]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: indicatorIndex.get() * tabWidth }],
  }));

  return (
    <View
      className="border-t-2 border-border bg-card px-1.5 pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      <View
        role="tablist"
        className="w-full max-w-content flex-row self-center"
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      >
        <Animated.View
          style={[
            {
              position: 'absolute',
              top: 0,
              bottom: 0,
              width: tabWidth,
              borderRadius: 14,
              backgroundColor: colors.primary.tint,
            },
            slideStyle,
          ]}
        />
        {state.routes.map((route, routeIndex) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const focused = routeIndex === state.index;

          function handlePress(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (focused || event.defaultPrevented) return;
            haptics.play('selection');
            navigation.navigate(route.name, route.params);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={focused}
              onPress={handlePress}
              className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
            >
              {options?.tabBarIcon?.({
                focused,
                size: ICON_SIZE,
                color: focused ? colors.primary.text : colors.muted,
              })}
              <Text
                variant="small"
                weight="extrabold"
                tone={focused ? 'primary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
