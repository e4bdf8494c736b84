import type { ReactNode, Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { useIsScrolled } from './useIsScrolled';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const SCROLL_EVENT_INTERVAL_MS = 16;
/** Room between the caret and the keyboard for a field's own footer or error, and for `footer`. */
const CARET_CLEARANCE = 140;

interface ScreenProps extends ScreenFrameProps {
  children?: ReactNode;
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewProps?: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };
}

export function Screen({
  children,
  isScrollable = true,
  onRefresh,
  contentStyle,
  scrollViewProps,
  ...frameProps
}: ScreenProps): ReactNode {
  const defaultContentStyle = useContentStyle(Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh, frameProps.area);
  const { isScrolled, handleScroll } = useIsScrolled();

  return (
    <ScreenFrame
      {...frameProps}
      isContentKeyboardAware={isScrollable}
      isContentScrolled={isScrollable && isScrolled}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={CARET_CLEARANCE}
          contentContainerStyle={[defaultContentStyle, contentStyle]}
          keyboardShouldPersistTaps="handled"
          onScroll={handleScroll}
          refreshControl={refreshControl}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[defaultContentStyle, { flex: 1 }, contentStyle]}>{children}</View>
      )}
    </ScreenFrame>
  );
}
