// One day of the month: its number over a mark for each session, solid once it is done.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, SessionLook } from '../../constants/theme.js';
import { logTitle } from '../../domain/logs/logs.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { formatDay } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import Tap from '../kit/Tap.js';

const MOST_MARKS = 3;
const MARK_SIZES = [18, 16, 13];
const STATES = {
  logged: { icon: 'checkmark-circle', word: 'logged' },
  note: { icon: 'document-text-outline', tone: 'secondary' },
  missed: { icon: 'close-circle-outline', tone: 'muted', word: 'missed' },
  skipped: { icon: 'remove', tone: 'muted', word: 'skipped' },
};
const RACE_MARK = { icon: 'flag', tone: 'behind', spoken: 'Race day' };

function markOf({ log, session, type, state }, library) {
  const { word, ...look } = STATES[state] ?? (session.purpose === 'race' ? RACE_MARK : {});
  const title = session?.title ?? logTitle(log, library);
  return {
    icon: 'ellipse-outline',
    tone: SessionLook[type].tone,
    ...look,
    spoken: word ? `${title} ${word}` : title,
  };
}

export default function MonthDay({
  day,
  entries,
  isRace,
  isToday,
  outside,
  selected,
  withWeekday,
  onPress,
}) {
  const library = useLibrary();
  const marks = [...(isRace ? [RACE_MARK] : []), ...entries.map((each) => markOf(each, library))];
  const shown = marks.slice(0, MOST_MARKS);
  const holds = marks.map(({ spoken }) => spoken).join(', ') || 'free';

  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={`${isToday ? 'Today, ' : ''}${formatDay(day)}, ${holds}`}
      onPress={() => onPress(day)}
      style={[styles.cell, selected && styles.selected]}
    >
      {withWeekday && (
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
          {formatDay(day, 'EEE')}
        </AppText>
      )}
      <AppText
        variant="small"
        tabular
        weight={isToday ? 'bold' : undefined}
        tone={(isToday && 'accent') || (outside ? 'muted' : 'text')}
        maxFontSizeMultiplier={1.3}
      >
        {Number(day.slice(8))}
      </AppText>
      <View style={[styles.marks, outside && styles.faint]}>
        {shown.map(({ icon, tone }, index) => (
          <Icon key={index} name={icon} tone={tone} size={MARK_SIZES[shown.length - 1]} />
        ))}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: Radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: Colors.accentFill },
  marks: { flexDirection: 'row', alignItems: 'center', height: 20 },
  faint: { opacity: 0.5 },
});
