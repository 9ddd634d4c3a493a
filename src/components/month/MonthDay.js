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
const MARKS_HEIGHT = 20;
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

/** `marks` is text, so that a save redraws only the day that it changed. */
function Day({ day, marks, holds, isToday, outside, selected, withWeekday, onPress, style }) {
  const looks = marks ? marks.split(',').map((mark) => mark.split(' ')) : [];
  const faint = outside && styles.faint;
  const icons = looks.map(([icon, tone], index) => (
    <Icon
      key={index}
      name={icon}
      tone={tone}
      size={MARK_SIZES[looks.length - 1]}
      style={looks.length === 1 && [styles.onlyMark, faint]}
    />
  ));
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={`${isToday ? 'Today, ' : ''}${formatDay(day)}, ${holds}`}
      onPress={() => onPress(day)}
      style={[styles.cell, !marks && styles.free, selected ? styles.selected : style]}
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
      {looks.length > 1 ? <View style={[styles.marks, faint]}>{icons}</View> : icons}
    </Tap>
  );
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
  style,
}) {
  const library = useLibrary();
  const marks = [...(isRace ? [RACE_MARK] : []), ...entries.map((each) => markOf(each, library))];
  return (
    <Day
      {...{ day, isToday, outside, selected, withWeekday, onPress, style }}
      marks={String(marks.slice(0, MOST_MARKS).map(({ icon, tone }) => `${icon} ${tone}`))}
      holds={marks.map(({ spoken }) => spoken).join(', ') || 'free'}
    />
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
  marks: { flexDirection: 'row', alignItems: 'center', height: MARKS_HEIGHT },
  onlyMark: { lineHeight: MARKS_HEIGHT },
  free: { paddingBottom: 2 + MARKS_HEIGHT },
  faint: { opacity: 0.5 },
});
