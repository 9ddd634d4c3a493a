// A row of a block's calendar: the day, an icon, a title over one line, and anything at its end.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import IconDisc from '../kit/IconDisc.js';
import Tap from '../kit/Tap.js';
import DayMark from './DayMark.js';

// Below this width the icon gives its room to the title.
const ROOMY_WIDTH = 360;

/** `trailing` is part of the row; `action` is a button of its own beside it. */
export default function DayRow({
  day,
  look,
  title,
  detail,
  trailing,
  action,
  onPress,
  style,
  ...card
}) {
  const { width, fontScale } = useWindowDimensions();
  const Body = onPress ? Tap : View;
  return (
    <Card {...card} style={[styles.card, card.selected && styles.selected, style]}>
      <Body {...(onPress && { onPress })} style={[styles.body, !action && styles.padded]}>
        <DayMark day={day} />
        {width / fontScale < ROOMY_WIDTH ? (
          <View style={[styles.stripe, { backgroundColor: Colors[look.tone] }]} />
        ) : (
          <IconDisc {...look} />
        )}
        <Column grow style={styles.words}>
          <AppText
            variant="heading"
            tone={look.tone === 'muted' ? 'muted' : 'text'}
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        </Column>
        {trailing}
      </Body>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 1 },
  selected: { padding: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingLeft: Spacing.sm,
    paddingVertical: Spacing.md,
  },
  padded: { paddingRight: Spacing.md },
  stripe: { width: 3, height: 32, borderRadius: Radius.pill },
  words: { gap: 2, marginLeft: 2 },
});
