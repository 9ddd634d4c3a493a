// Shows the snackbar that `useNotice` asks for, above whatever is at the foot of the screen.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Size, Spacing } from '../../constants/theme.js';
import { NoticeContext } from '../../hooks/useNotice.js';
import { useStores } from '../../hooks/useStores.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import Appear from './Appear.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import TextButton from './TextButton.js';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
const FOOT_HEIGHT = 84;

function Snackbar({ notice, onDone }) {
  const { message, tone = 'ahead', action } = notice;
  const icon = notice.icon ?? (tone === 'error' ? 'alert-circle' : 'checkmark-circle');
  const insets = useSafeAreaInsets();
  useTapShield();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const matters = notice.action || notice.tone;
    // A phone's keyboard would cover it.
    if (matters && Keyboard.isVisible()) Keyboard.dismiss();
    // Its time can run out while the next notice, and that one's Undo, are still being drawn.
    const expire = () => onDone((latest) => (latest === notice ? null : latest));
    const timer = setTimeout(expire, matters ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [notice, onDone]);

  function act() {
    onDone(null);
    action.onPress();
  }

  return (
    <Appear role="status" style={[styles.bar, { bottom: insets.bottom + FOOT_HEIGHT }]}>
      <Row grow style={styles.words}>
        <Icon name={icon} tone={tone} />
        <AppText variant="small" weight="semibold" grow>
          {message}
        </AppText>
      </Row>
      {action && <TextButton label={action.label} onPress={act} />}
    </Appear>
  );
}

export default function Notices({ children }) {
  const [notice, setNotice] = useState(null);
  const { account } = useStores();
  // A notice, and its Undo, belong to the athlete who was signed in.
  useEffect(
    () =>
      account.subscribe((now, before) => {
        if (now.user?.uid !== before.user?.uid) setNotice(null);
      }),
    [account],
  );
  return (
    <NoticeContext value={setNotice}>
      {children}
      {notice && <Snackbar key={notice.message} notice={notice} onDone={setNotice} />}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: Spacing.gutter,
    right: Spacing.gutter,
    minHeight: Size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: Colors.edgeInput,
    backgroundColor: Colors.edge,
    boxShadow: `0 6px 24px ${Colors.page}`,
  },
  words: { paddingVertical: Spacing.md },
});
