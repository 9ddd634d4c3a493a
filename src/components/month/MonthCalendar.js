// Plan's calendar: a month of every block and log, over the chosen day's week.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Size, Spacing } from '../../constants/theme.js';
import { buildMonth, describeMonthWeek } from '../../domain/blocks/month.js';
import { blockOn } from '../../domain/blocks/schedule.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useWholePlan } from '../../hooks/usePlanning.js';
import { useItemFormat, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';
import AddSessionSheet from '../blocks/AddSessionSheet.js';
import FormScroll from '../kit/FormScroll.js';
import MenuSheet from '../kit/MenuSheet.js';
import SectionTitle from '../kit/SectionTitle.js';
import TextButton from '../kit/TextButton.js';
import MonthGrid from './MonthGrid.js';
import WeekAgenda from './WeekAgenda.js';

/** `menu` is that of Plan's add button, which gains a session on the chosen day. */
export default function MonthCalendar({ menu }) {
  const today = useToday();
  const plan = useWholePlan();
  const logs = useRecordList('loggedSessions');
  const { library, units } = useItemFormat();
  const { paces, raceDate } = useAthleteFacts();
  const [chosen, setChosen] = useState(null);
  const [adding, setAdding] = useState(false);

  const day = chosen ?? today;
  const weeks = buildMonth(day, { ...plan, logs, today, raceDate, library, paces });
  const week = weeks.find(({ days }) => days.at(-1).day >= day);
  const block = blockOn(day, plan.blocks);
  const add = block && (() => setAdding(true));

  function followAdded(date) {
    setAdding(false);
    setChosen(date);
  }

  return (
    <FormScroll>
      <MonthGrid weeks={weeks} value={day} onChange={setChosen} />
      <SectionTitle small title={describeMonthWeek(week, units)}>
        <View style={styles.today}>
          {day !== today && (
            <TextButton label="Today" spokenLabel="Show today" onPress={() => setChosen(null)} />
          )}
        </View>
      </SectionTitle>
      <WeekAgenda days={week.days.filter((each) => each.day >= day)} onAdd={add} />
      <MenuSheet
        {...menu}
        actions={[
          add && { icon: 'barbell', title: 'Add session', detail: formatDay(day), onPress: add },
          ...menu.actions,
        ]}
      />
      {adding && block && (
        <AddSessionSheet
          block={block}
          firstDay={day}
          onChosen={followAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </FormScroll>
  );
}

// The button's room is kept, so that the list does not jump as it comes and goes.
const styles = StyleSheet.create({ today: { minHeight: Size.touch, marginVertical: -Spacing.md } });
