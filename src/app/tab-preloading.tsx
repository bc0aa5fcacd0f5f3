import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';

import { useIsAfterFirstRender } from '@/components/deferred-content';

/** Keeps preloading clear of the launch. */
const LAUNCH_DELAY_MS = 1000;

/** Preloads one tab in each idle period while the tabs are on screen. Render it in the tab bar. */
export function TabPreloader({ state, navigation }: BottomTabBarProps): null {
  const areTabsFocused = useIsFocused();
  const pendingRouteNames = useRef([...state.routeNames]);

  useEffect(() => {
    if (!areTabsFocused) return;
    let callbackId: number | undefined;
    function preloadNextTab(): void {
      callbackId = requestIdleCallback(() => {
        const routeName = pendingRouteNames.current.shift();
        if (routeName === undefined) return;
        navigation.preload(routeName);
        preloadNextTab();
      });
    }
    const timeoutId = setTimeout(preloadNextTab, LAUNCH_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      if (callbackId !== undefined) cancelIdleCallback(callbackId);
    };
  }, [areTabsFocused, navigation]);

  return null;
}

/** Renders a preloaded tab in the background, where a tap can interrupt it. */
export function TabContent({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isAfterFirstRender = useIsAfterFirstRender();
  return isFocused || isAfterFirstRender ? children : null;
}
