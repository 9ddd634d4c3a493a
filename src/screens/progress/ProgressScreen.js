// The projection, where the time is, the scoreboard, its trends, and patterns in the training.
import { useState } from 'react';
import Later from '../../components/kit/Later.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Screen from '../../components/kit/Screen.js';
import PatternsSection from '../../components/patterns/PatternsSection.js';
import { RacePlanLink, SharesLink } from '../../components/race/RaceLinks.js';
import GapsCard from '../../components/scoreboard/GapsCard.js';
import ProjectionCard from '../../components/scoreboard/ProjectionCard.js';
import ScoreboardTable from '../../components/scoreboard/ScoreboardTable.js';
import TrendCard from '../../components/scoreboard/TrendCard.js';
import WeeklyVolumeCard from '../../components/scoreboard/WeeklyVolumeCard.js';
import { Routes } from '../../constants/routes.js';
import { metricToChart } from '../../domain/scoreboard/trend.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';

function ChosenTrend({ rows }) {
  const [chosen, setChosen] = useState(null);
  return <TrendCard metric={chosen ?? metricToChart(rows)} onChooseMetric={setChosen} />;
}

export default function ProgressScreen({ navigation }) {
  const scoreboard = useScoreboard();
  const { partner } = useProfile();
  const openMetric = (metric) => navigation.navigate(Routes.Metric, { metric });
  const history = (
    <RoundButton
      icon="time-outline"
      label="History"
      onPress={() => navigation.navigate(Routes.History)}
    />
  );
  return (
    <Screen tab title="Progress" action={history}>
      {/* Until a partner is added, the projection knows only half of the pair. */}
      {!partner && <SharesLink />}
      <ProjectionCard scoreboard={scoreboard} onOpen={openMetric} />
      {scoreboard.breakdown.length > 0 && <GapsCard scoreboard={scoreboard} onOpen={openMetric} />}
      <Later>
        <RacePlanLink />
        {partner && <SharesLink />}
        <ScoreboardTable rows={scoreboard.rows} onOpen={openMetric} />
        <ChosenTrend rows={scoreboard.rows} />
        <WeeklyVolumeCard />
        <PatternsSection />
      </Later>
    </Screen>
  );
}
