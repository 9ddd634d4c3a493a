// A race or simulation, reviewed: the result, the runs, the stations, and what to train next.
import AppText from '../../components/kit/AppText.js';
import Banner from '../../components/kit/Banner.js';
import Card from '../../components/kit/Card.js';
import Later from '../../components/kit/Later.js';
import ListCard from '../../components/kit/ListCard.js';
import ListRow from '../../components/kit/ListRow.js';
import Screen from '../../components/kit/Screen.js';
import FieldCard from '../../components/race/FieldCard.js';
import FocusBanner from '../../components/race/FocusBanner.js';
import ResultCard from '../../components/race/ResultCard.js';
import ReviewButtons from '../../components/race/ReviewButtons.js';
import RunsCard from '../../components/race/RunsCard.js';
import { Routes } from '../../constants/routes.js';
import { useLeaveWhen } from '../../hooks/useLeaveWhen.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useReview } from '../../hooks/useRaceDay.js';
import { useRecord } from '../../hooks/useRecords.js';

export default function RaceReviewScreen({ navigation, route }) {
  const { logId } = route.params;
  const log = useRecord('loggedSessions', logId);
  const review = useReview(logId);
  const { editLog } = useOpenLog();
  useLeaveWhen(!review);
  if (!review) return <Screen />;

  const { result, others, fade, gaps } = review;
  const edit = () => editLog(log);
  return (
    <Screen
      title={result.purpose === 'race' ? 'Race review' : 'Simulation review'}
      footer={<ReviewButtons logId={logId} label="Edit times" onPress={edit} />}
    >
      <ResultCard review={review} title={log.title} />
      {!('transitions' in result.splits) && (
        <Banner
          tone="accent"
          icon="clipboard"
          title={gaps.length > 0 ? 'Add the missing splits' : 'Add your splits'}
          detail="Paste or type them to see your fade, where the time went, and what to train."
          onPress={edit}
        />
      )}
      <FocusBanner review={review} />
      {result.runsSec.some(Boolean) && <RunsCard runsSec={result.runsSec} fade={fade} />}
      {gaps.length > 0 && <FieldCard review={review} />}
      <Later>
        {log.debrief?.note ? (
          <Card gap="xs">
            <AppText role="heading" variant="heading">
              Your debrief
            </AppText>
            <AppText variant="small" tone="secondary">
              {log.debrief.note}
            </AppText>
          </Card>
        ) : null}
        {others.length > 0 && (
          <ListCard>
            <ListRow
              icon="git-compare"
              title="Compare"
              detail="Any two results, side by side"
              onPress={() => navigation.navigate(Routes.RaceCompare, { logId })}
            />
          </ListCard>
        )}
      </Later>
    </Screen>
  );
}
