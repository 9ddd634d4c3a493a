// The frame of every screen: a title between round buttons, a body, and the main action at the foot.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Size, Spacing } from '../../constants/theme.js';
import { useBackPress } from '../../hooks/useBackPress';
import AppText from './AppText.js';
import FormScroll from './FormScroll.js';
import RoundButton from './RoundButton.js';
import Row from './Row.js';

// A component of its own, so that gaining or losing focus does not redraw the whole frame.
function SystemBack({ onBack }) {
  useBackPress(useIsFocused() ? onBack : null);
  return null;
}

export default function Screen({
  title,
  tab,
  back = !tab && { icon: 'arrow-back', label: 'Back' },
  onBack,
  action,
  header,
  underStatusBar,
  footer,
  scroll = true,
  scrollRef,
  contentStyle,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const clearOfBars = {
    paddingTop: underStatusBar ? 0 : insets.top,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, clearOfBars]}>
        {title ? (
          <Row style={styles.titleBar}>
            <View style={styles.side}>
              {back && <RoundButton {...back} onPress={onBack ?? (() => navigation.goBack())} />}
            </View>
            <AppText role="heading" variant="title" align="center" numberOfLines={2} grow>
              {title}
            </AppText>
            <View style={styles.side}>{action}</View>
          </Row>
        ) : null}
        {onBack && <SystemBack onBack={onBack} />}
        {header}
        {scroll ? (
          <FormScroll ref={scrollRef} style={styles.fill} contentStyle={contentStyle}>
            {children}
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.page },
  fill: { flex: 1 },
  titleBar: { paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.md },
  side: { minWidth: Size.touch, minHeight: Size.touch },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.gutter,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.lg,
  },
});
