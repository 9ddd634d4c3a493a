// The reminder on training days, and its time.
import range from 'lodash/range.js';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useStoreState } from '../../hooks/useStores.js';
import { padZeros } from '../../utils/numbers.js';
import SelectField from '../fields/SelectField.js';
import Column from '../kit/Column.js';
import ListCard from '../kit/ListCard.js';
import SwitchRow from '../kit/SwitchRow.js';

const USUAL_HOUR = 7;
const HOURS = Object.fromEntries(range(4, 22).map((hour) => [hour, `${padZeros(hour)}:00`]));
const TITLE = 'Remind me on training days';

export default function ReminderSettings() {
  const { hour, setHour } = useStoreState('reminders');
  const notify = useNotice();
  if (Platform.OS === 'web') return null;

  async function choose(chosen) {
    if (await setHour(chosen)) return;
    const action = { label: 'Settings', onPress: () => Linking.openSettings() };
    notify({ message: 'Notifications are off for Sledline', tone: 'error', action });
  }

  return (
    <ListCard>
      <SwitchRow
        label={TITLE}
        icon="notifications"
        title={TITLE}
        on={Boolean(hour)}
        onChange={(on) => choose(on ? USUAL_HOUR : null)}
      />
      {hour && (
        <Column style={styles.time}>
          <SelectField
            label="Reminder time"
            choices={HOURS}
            value={String(hour)}
            onChange={(text) => choose(Number(text))}
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ time: { paddingBottom: Spacing.md } });
