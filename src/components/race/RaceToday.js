// What Today says of the race, from the week before it until the next goal is set.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { describeCountdown } from '../../domain/scoreboard/contribution.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useRacePlan, useReview } from '../../hooks/useRaceDay.js';
import { useProfile, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Banner from '../kit/Banner.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import KitCard from './KitCard.js';
import PlanSummary from './PlanSummary.js';
import ResultHeading from './ResultHeading.js';
import ReviewButtons from './ReviewButtons.js';
import WarmUpCard from './WarmUpCard.js';

function LogResultButton({ log, kind }) {
  const navigation = useNavigation();
  const { editLog } = useOpenLog();
  const { raceDate } = useProfile();
  const planned = useRecordList('plannedSessions').find(
    ({ purpose, date }) => purpose === 'race' && date === raceDate,
  );
  const params = { date: raceDate, plannedSessionId: planned?.id, thenReview: true };
  const open = () => (log ? editLog(log) : navigation.navigate(Routes.LogRace, params));
  return <AppButton grow kind={kind} label="Log result" onPress={open} />;
}

function RaceWeek() {
  const navigation = useNavigation();
  const day = formatDayFrom(useProfile().raceDate, useToday());
  const { finishSec } = useRacePlan();
  return (
    <Banner
      tone="accent"
      icon="flag"
      title={`Race week: your plan for ${formatDuration(finishSec)}`}
      detail={`${day} · splits, warm-up and kit`}
      onPress={() => navigation.navigate(Routes.RacePlan)}
    />
  );
}

function RaceMorning() {
  const navigation = useNavigation();
  const plan = useRacePlan();
  return (
    <>
      <Card selected gap="md" label="Today’s race">
        <Column>
          <AppText role="heading" variant="overline" tone="secondary">
            Your plan for today
          </AppText>
          <AppText variant="hero" tone="accent">
            {formatDuration(plan.finishSec)}
          </AppText>
        </Column>
        <PlanSummary plan={plan} />
        <Row>
          <AppButton grow label="Race plan" onPress={() => navigation.navigate(Routes.RacePlan)} />
          <LogResultButton kind="secondary" />
        </Row>
      </Card>
      <WarmUpCard />
      <KitCard />
    </>
  );
}

function Unlogged({ log }) {
  const navigation = useNavigation();
  const when = describeCountdown({ today: useToday(), raceDate: useProfile().raceDate });
  return (
    <Card selected gap="md" label="Your race">
      <CardHeading icon="flag" title="How did it go?" detail={`${when}. A total is enough.`} />
      <Row>
        <LogResultButton log={log} />
        <AppButton
          grow
          kind="secondary"
          label="Next goal"
          spokenLabel="Set your next goal"
          onPress={() => navigation.navigate(Routes.EditTargets)}
        />
      </Row>
    </Card>
  );
}

function Raced({ log }) {
  const navigation = useNavigation();
  const review = useReview(log.id);
  if (!review) return null;
  return (
    <Card selected gap="md" label="Your race">
      <ResultHeading review={review} />
      <ReviewButtons
        logId={log.id}
        label="Review"
        onPress={() => navigation.navigate(Routes.RaceReview, { logId: log.id })}
      />
    </Card>
  );
}

const STAGES = { week: RaceWeek, morning: RaceMorning, unlogged: Unlogged, raced: Raced };

export default function RaceToday({ stage, log }) {
  const Stage = STAGES[stage];
  return <Stage log={log} />;
}
