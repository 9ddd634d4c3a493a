// "Plan what’s next": a new race and goal, and on to a block that trains what the review found.
import { useState } from 'react';
import FootNote from '../../components/generation/FootNote.js';
import AppButton from '../../components/kit/AppButton.js';
import DraftBanner from '../../components/kit/DraftBanner.js';
import Screen from '../../components/kit/Screen.js';
import SetupFooter from '../../components/onboarding/SetupFooter.js';
import TargetFields from '../../components/onboarding/TargetFields.js';
import FocusBanner from '../../components/race/FocusBanner.js';
import { Routes } from '../../constants/routes.js';
import { emphasise, mendedFinish, nextTraining } from '../../domain/raceDay/nextBlock.js';
import { useLeaveWhen } from '../../hooks/useLeaveWhen.js';
import { useReview } from '../../hooks/useRaceDay.js';
import { useProfile, useRecord, useRecordList } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useSetupForm } from '../../hooks/useSetupForm.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';

function describeNext({ block, startDate }, today) {
  if (block) return `Next, replan “${block.name}”`;
  return startDate > today
    ? `Next, a block from ${formatDay(startDate)}, once you have recovered`
    : 'Next, a block from today';
}

function NextGoal({ review, navigation }) {
  const today = useToday();
  const profile = useProfile();
  const blocks = useRecordList('blocks');
  const { targetSec } = useRecord('targets', 'raceTotal');
  const save = useSave();
  const setup = useSetupForm('setup-next');
  const [hasChosenGoal, setHasChosenGoal] = useState(Boolean(setup.draft.form.goal));
  const { form, change, errors } = setup.fieldsOf('targets');

  const { result } = review;
  const mended = mendedFinish(review) < result.totalSec && formatDuration(mendedFinish(review));
  const isOver = form.raceDate < today || form.raceDate <= result.date;
  const fields = {
    raceDate: isOver ? null : form.raceDate,
    // A goal that has been reached gives way, and one still ahead stands.
    goal: (!hasChosenGoal && result.totalSec <= targetSec && mended) || form.goal,
  };
  const next = nextTraining(review, { blocks, today, raceDate: fields.raceDate });

  function edit(update) {
    if ('goal' in update) setHasChosenGoal(true);
    change(update);
  }

  async function submit() {
    if (!setup.check('targets') || !(await save([emphasise(profile, review)]))) return;
    if (!(await setup.save({ message: 'Goal saved', fields }))) return;
    navigation.popToTop();
    navigation.navigate(
      Routes.GenerateAsk,
      next.block
        ? { mode: 'replan', blockId: next.block.id }
        : { mode: 'build', startDate: next.startDate },
    );
  }

  const footer = (
    <>
      <FootNote>{describeNext(next, today)}</FootNote>
      <SetupFooter errors={errors}>
        <AppButton grow label="Save and continue" onPress={submit} />
      </SetupFooter>
    </>
  );
  return (
    <Screen title="Your next goal" footer={footer}>
      <DraftBanner draft={setup.draft} />
      <FocusBanner review={review}>
        {mended && (
          <AppButton
            kind="secondary"
            label={`${fields.goal === mended ? 'Aiming' : 'Aim'} for ${mended}`}
            icon={fields.goal === mended ? 'checkmark' : undefined}
            onPress={() => edit({ goal: mended })}
          />
        )}
      </FocusBanner>
      <TargetFields form={{ ...form, ...fields }} change={edit} errors={errors} />
    </Screen>
  );
}

export default function NextGoalScreen({ navigation, route }) {
  const review = useReview(route.params.logId);
  useLeaveWhen(!review);
  return review ? <NextGoal review={review} navigation={navigation} /> : <Screen />;
}
