// The hour and a half before the race, timed back from the athlete's start.
import { StyleSheet } from 'react-native';
import { formatTimeOfDay, START_MINUTES, warmUpSteps } from '../../domain/raceDay/raceWeek.js';
import { useRaceChoices } from '../../hooks/useRaceDay.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useStores } from '../../hooks/useStores.js';
import { useClock, useToday } from '../../hooks/useToday.js';
import SelectField from '../fields/SelectField.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';

const UNSET = 'Not set';
const START_TIMES = START_MINUTES.map(formatTimeOfDay);
const CHOICES = Object.fromEntries([UNSET, ...START_TIMES].map((time) => [time, time]));

const minuteOfDay = (moment) => new Date(moment).getHours() * 60 + new Date(moment).getMinutes();

export default function WarmUpCard() {
  const [{ startMinute }, choose] = useRaceChoices();
  const minute = useClock(useStores().now, minuteOfDay);
  const isRaceDay = useProfile().raceDate === useToday();
  const steps = warmUpSteps({ startMinute, nowMinute: isRaceDay ? minute : null });
  return (
    <Card gap="md" label="Warm-up">
      <CardHeading icon="flame" tone="behind" title="Warm-up" detail="Timed back from your start" />
      <SelectField
        label="Start time"
        choices={CHOICES}
        value={startMinute === null ? UNSET : formatTimeOfDay(startMinute)}
        onChange={(time) =>
          choose({ startMinute: START_MINUTES[START_TIMES.indexOf(time)] ?? null })
        }
      />
      {steps.map(({ when, title, detail, isNow }) => (
        <Row key={title} accessible align="flex-start">
          <AppText
            variant="small"
            weight="bold"
            tone={isNow ? 'ahead' : 'accent'}
            tabular
            style={styles.when}
          >
            {isNow ? 'Now' : when}
          </AppText>
          <Titled
            {...{ title, detail }}
            variant="small"
            weight="semibold"
            detailVariant="caption"
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ when: { minWidth: 54 } });
