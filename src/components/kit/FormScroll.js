// The scrolling body of a screen or sheet. It brings the focused field above the keyboard.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import { Spacing } from '../../constants/theme.js';

export default function FormScroll({ ref, contentStyle, ...props }) {
  const scroll = useRef(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroll.current);

  // A field of another scroll view cannot be measured against this one, and so moves nothing.
  const showField = () => {
    if (!Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroll.current.getInnerViewRef(),
      (left, top, width, height) =>
        scroll.current?.getNativeScrollRef().measure((x, y, viewWidth, viewHeight) => {
          const clear = top + height + Spacing.xxl - viewHeight;
          if (clear > offset.current) scroll.current.scrollTo({ y: clear });
        }),
    );
  };

  // iOS makes room before its keyboard has shown. Android does so after, which `onLayout` catches.
  const onKeyboard = useEffectEvent(showField);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => onKeyboard());
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={100}
      onLayout={showField}
      onFocus={showField}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: Spacing.md,
    paddingHorizontal: Spacing.gutter,
    paddingBottom: Spacing.lg,
  },
});
