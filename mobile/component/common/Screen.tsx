import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  header?: ReactNode;
  /** Pinned at the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself: a list, a map, a pad. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ header, footer, scroll = true, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-white"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: isAboveTabBar ? 0 : bottom,
        paddingLeft: left,
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-4 pb-4 pt-2"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t-2 border-tile px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
