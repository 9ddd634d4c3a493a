// One part of the setup form as a Settings screen.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { reviewMove } from '../../domain/targets/divisionChange.js';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useSetupForm } from '../../hooks/useSetupForm.js';
import AppButton from '../kit/AppButton.js';
import DraftBanner from '../kit/DraftBanner.js';
import Screen from '../kit/Screen.js';
import DivisionChangeSheet from './DivisionChangeSheet.js';
import SetupFooter from './SetupFooter.js';

export default function SetupEditor({ title, part, Fields, savedMessage }) {
  const navigation = useNavigation();
  const { division } = useProfile();
  const targets = useRecords('targets');
  const setup = useSetupForm(`setup-${part}`);
  const [review, setReview] = useState(null);
  const fields = setup.fieldsOf(part);

  async function save(chosen) {
    setReview(null);
    if (await setup.save({ message: savedMessage, fields: chosen })) navigation.goBack();
  }

  async function submit() {
    if (!setup.check(part)) return;
    const move = reviewMove(targets, { from: division, to: setup.form.division });
    if (move.setAside.length + move.restored.length > 0) setReview(move);
    else await save();
  }

  const footer = (
    <SetupFooter errors={fields.errors}>
      <AppButton grow label="Save" onPress={submit} />
    </SetupFooter>
  );
  return (
    <Screen title={title} footer={footer}>
      <DraftBanner draft={setup.draft} />
      <Fields {...fields} />
      {review && (
        <DivisionChangeSheet
          form={setup.form}
          review={review}
          onSave={save}
          onClose={() => setReview(null)}
        />
      )}
    </Screen>
  );
}
