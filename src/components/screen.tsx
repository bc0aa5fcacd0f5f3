import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { cx } from 'class-variance-authority';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '@/theme/theme-provider';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends Omit<ScreenHeaderProps, 'header'> {
  header?: ScreenHeaderProps['header'] | 'none';
  /** Set to false when the content is a virtualised list or a fixed layout. */
  scroll?: boolean;
  /** Set to false to remove the gutter and the gap between children. */
  padded?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  refreshing?: boolean;
  onRefresh?: () => void;
  scrollRef?: Ref<ScrollView>;
  contentClassName?: string;
  children?: ReactNode;
}

export function Screen({
  header = 'back',
  scroll = true,
  padded = true,
  footer,
  refreshing = false,
  onRefresh,
  scrollRef,
  contentClassName,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const contentClasses = cx(padded && 'gap-3 px-4 pt-1', contentClassName);

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-content flex-1 self-center">
          {header !== 'none' && <ScreenHeader header={header} {...headerProps} />}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1, paddingBottom: 24 }}
              refreshControl={
                onRefresh && (
                  <RefreshControl
                    refreshing={refreshing}
                    onRefresh={onRefresh}
                    tintColor={colors.muted}
                    colors={[colors.primary.fill]}
                  />
                )
              }
            >
              <View className={cx('grow', contentClasses)}>{children}</View>
            </ScrollView>
          ) : (
            <View className={cx('flex-1', contentClasses)}>{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
