// The race plan: every split and the running clock, to rehearse and to keep on a lock screen.
import { useState } from 'react';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Card from '../../components/kit/Card.js';
import MenuSheet from '../../components/kit/MenuSheet.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import PlanFinishPicker from '../../components/race/PlanFinishPicker.js';
import PlanSummary from '../../components/race/PlanSummary.js';
import PlanTable from '../../components/race/PlanTable.js';
import { SharesLink } from '../../components/race/RaceLinks.js';
import { Routes } from '../../constants/routes.js';
import { rehearsal, rehearsalAlone } from '../../domain/raceDay/rehearsal.js';
import { nameBasis } from '../../domain/scoreboard/wording.js';
import { useRacePlan } from '../../hooks/useRaceDay.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import { useOpenTimer } from '../../hooks/useTimer.js';

function Footnote({ plan: { biggestSet, pair } }) {
  const { projection } = useScoreboard();
  const profile = useProfile();
  const shape = projection ? nameBasis(projection, profile) : 'others with this finish';
  const sets = biggestSet
    ? ` Wall-ball sets come from your biggest, ${biggestSet}.`
    : ' Log a set of wall balls to be given sets.';
  return (
    <AppText variant="caption" tone="secondary">
      {`An estimate, shaped by ${shape}. The clock includes transitions.${pair ? '' : sets}`}
    </AppText>
  );
}

export default function RacePlanScreen({ navigation }) {
  const plan = useRacePlan();
  const { division } = useProfile();
  const { timeSession } = useOpenTimer();
  const [asking, setAsking] = useState(false);
  const rehearse = () => timeSession(rehearsal(plan, division));

  const share = (
    <RoundButton
      icon="share-outline"
      label="Share"
      onPress={() => navigation.navigate(Routes.RacePicture)}
    />
  );
  const footer = (
    <Row>
      <AppButton
        grow
        kind="secondary"
        label="Checklist"
        onPress={() => navigation.navigate(Routes.RaceChecklist)}
      />
      <AppButton
        grow
        icon="stopwatch-outline"
        label="Rehearse"
        onPress={plan.pair ? () => setAsking(true) : rehearse}
      />
    </Row>
  );
  return (
    <Screen title="Race plan" action={share} footer={footer}>
      <PlanFinishPicker plan={plan} />
      <Card gap="md">
        <PlanSummary plan={plan} />
      </Card>
      <SharesLink />
      <PlanTable plan={plan} />
      <Footnote plan={plan} />
      <MenuSheet
        visible={asking}
        title="Rehearse"
        onClose={() => setAsking(false)}
        actions={[
          {
            icon: 'people',
            title: 'Together',
            detail: 'Whole stations, with your turns shown',
            onPress: rehearse,
          },
          plan.pair && {
            icon: 'person',
            title: 'On my own',
            detail: `Your turns, with ${plan.pair.name}’s as rest`,
            onPress: () => timeSession(rehearsalAlone(plan, division)),
          },
        ]}
      />
    </Screen>
  );
}
