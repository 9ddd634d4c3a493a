// "Who does what": a Doubles partner, each station's shares, and the finish that they add up to.
import omit from 'lodash/omit.js';
import { useState } from 'react';
import FieldError from '../../components/fields/FieldError.js';
import AppButton from '../../components/kit/AppButton.js';
import DraftBanner from '../../components/kit/DraftBanner.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import PartnerFields from '../../components/race/PartnerFields.js';
import SharesCard from '../../components/race/SharesCard.js';
import ShareSheet from '../../components/race/ShareSheet.js';
import TogetherCard from '../../components/race/TogetherCard.js';
import {
  PARTNER_TIMES,
  partnerFormFrom,
  readPartnerForm,
} from '../../domain/raceDay/partnerForm.js';
import { patch } from '../../domain/records/changes.js';
import { buildScoreboard } from '../../domain/scoreboard/scoreboard.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useLeaveWhen } from '../../hooks/useLeaveWhen.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useScoreboardInputs } from '../../hooks/useScoreboard.js';

export default function SharesScreen({ navigation }) {
  const profile = useProfile();
  const save = useSave();
  const notify = useNotice();
  const draft = useDraft('partner', () => partnerFormFrom(profile.partner), { record: profile });
  const [isNew] = useState(!profile.partner);
  const [attempted, setAttempted] = useState(false);
  const [station, setStation] = useState(null);
  const { form, change } = draft;
  const { partner, ...faults } = readPartnerForm(form, profile.division);
  const scoreboard = buildScoreboard({ ...useScoreboardInputs(), partner });
  useLeaveWhen(!scoreboard.pair);
  if (!scoreboard.pair) return <Screen />;

  const problem =
    faults.nameError ?? (faults.faultyTime && `Check “${PARTNER_TIMES[faults.faultyTime]}”`);

  async function leaveWith(value, notice) {
    if (!(await save([patch('profile', profile, { partner: value })], notice))) return;
    draft.finish();
    navigation.goBack();
  }

  function suggestAll() {
    const { shares } = form;
    change({ shares: {} });
    notify({
      message: 'Showing the suggested shares',
      action: { label: 'Undo', onPress: () => change({ shares }) },
    });
  }

  const setShare = (share) =>
    change(({ shares }) => ({
      shares: share ? { ...shares, [station]: share } : omit(shares, station),
    }));

  const remove = profile.partner && (
    <AppButton
      kind="text"
      label="Remove partner"
      onPress={() => leaveWith(null, { message: 'Partner removed', undo: true })}
    />
  );
  const footer = (
    <>
      {attempted && problem && <FieldError>{problem}</FieldError>}
      <Row>
        <AppButton
          grow
          kind="secondary"
          label="Suggest"
          disabled={Object.keys(form.shares).length === 0}
          onPress={suggestAll}
        />
        <AppButton
          grow
          label="Save"
          onPress={() =>
            problem ? setAttempted(true) : leaveWith(partner, { message: 'Shares saved' })
          }
        />
      </Row>
    </>
  );
  const partnerFields = <PartnerFields form={form} change={change} {...(attempted && faults)} />;
  return (
    <Screen title="Who does what" footer={footer}>
      <DraftBanner draft={draft} />
      <TogetherCard scoreboard={scoreboard} />
      {isNew && partnerFields}
      <SharesCard scoreboard={scoreboard} onOpen={setStation} />
      {!isNew && partnerFields}
      {remove}
      {station && (
        <ShareSheet
          code={station}
          pair={scoreboard.pair}
          isChosen={station in form.shares}
          onChange={setShare}
          onClose={() => setStation(null)}
        />
      )}
    </Screen>
  );
}
