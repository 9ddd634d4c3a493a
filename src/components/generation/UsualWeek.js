// The week that an outline mostly repeats: what falls on each day, and which are rest.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, SessionLook, Spacing } from '../../constants/theme.js';
import { WEEKDAYS } from '../../domain/generation/askForm.js';
import { DAY_NAMES } from '../../domain/generation/askWording.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';

const DISC = 30;

/** `week` is what `usualWeekOf` gives. */
export default function UsualWeek({ week }) {
  const spoken = Object.entries(week).map(
    ([weekday, { name }]) => `${DAY_NAMES[weekday]}, ${name}`,
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={`A usual week: ${spoken.join('; ')}`}
      gap="none"
      align="flex-start"
      style={styles.week}
    >
      {Object.entries(WEEKDAYS).map(([weekday, label]) => {
        const session = week[weekday];
        return (
          <Column key={weekday} grow gap="xs" align="center">
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1}>
              {label}
            </AppText>
            {session ? (
              <IconDisc {...SessionLook[session.type]} size={DISC} />
            ) : (
              <View style={styles.rest} />
            )}
            <AppText variant="caption" tone={session ? 'text' : 'muted'} maxFontSizeMultiplier={1}>
              {session?.word ?? 'Rest'}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { paddingTop: Spacing.md, borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
  rest: {
    width: DISC,
    height: DISC,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: Colors.edgeStrong,
  },
});
