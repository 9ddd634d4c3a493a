// A panel over the foot of the screen. `tall` fixes its height, for a list that filters.
import { useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { useBackPress } from '../../hooks/useBackPress';
import { useNotice } from '../../hooks/useNotice.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import Appear from './Appear.js';
import AppText from './AppText.js';
import FormScroll from './FormScroll.js';
import RoundButton from './RoundButton.js';
import Row from './Row.js';
import { useCoverApp } from './SheetHost.js';

function OpenSheet({ title, onClose, footer, tall, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  useBackPress(onClose);
  useCoverApp();
  useTapShield();
  const notify = useNotice();
  // Either would cover the sheet's own controls.
  useEffect(() => {
    Keyboard.dismiss();
    notify(null);
  }, [notify]);

  // A phone's screen reader would stay on the control that opened the sheet.
  const heading = useRef(null);
  function readHeading() {
    if (Platform.OS === 'web' || !heading.current) return;
    AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }

  return (
    <Portal>
      <Pressable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + Spacing.xl }]}
      >
        <Appear
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          rise={40}
          style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <AppText
              ref={heading}
              role="heading"
              variant="title"
              grow
              numberOfLines={3}
              onLayout={readHeading}
            >
              {title}
            </AppText>
            <RoundButton plain icon="close" label="Close" onPress={onClose} />
          </Row>
          {scroll ? (
            <FormScroll style={styles.body}>{children}</FormScroll>
          ) : (
            <View style={[styles.body, tall && styles.tall]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Appear>
      </KeyboardAvoidingView>
    </Portal>
  );
}

export default function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: Colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: Colors.surface,
    borderTopLeftRadius: Radius.hero,
    borderTopRightRadius: Radius.hero,
    borderColor: Colors.edgeStrong,
    borderTopWidth: 1,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  header: { paddingLeft: Spacing.gutter, paddingRight: Spacing.sm, paddingVertical: Spacing.sm },
  body: { flexGrow: 1, flexShrink: 1 },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.gutter,
    paddingBottom: Spacing.lg,
    paddingTop: Spacing.sm,
  },
});
