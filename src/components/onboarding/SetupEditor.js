// One part of the setup form as a Settings screen.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { staleBaselines } from '../../domain/targets/setupForm.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useSetupForm } from '../../hooks/useSetupForm.js';
import AppButton from '../kit/AppButton.js';
import DraftBanner from '../kit/DraftBanner.js';
import Screen from '../kit/Screen.js';
import SetupFooter from './SetupFooter.js';
import StaleBaselinesSheet from './StaleBaselinesSheet.js';

export default function SetupEditor({ title, part, Fields, savedMessage }) {
  const navigation = useNavigation();
  const { division } = useProfile();
  const setup = useSetupForm(`setup-${part}`);
  const [stale, setStale] = useState([]);
  const fields = setup.fieldsOf(part);

  async function save(cleared) {
    setStale([]);
    if (await setup.save({ message: savedMessage, cleared })) navigation.goBack();
  }

  async function submit() {
    if (!setup.check(part)) return;
    const metrics = staleBaselines(setup.form, division);
    if (metrics.length > 0) setStale(metrics);
    else await save([]);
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
      {stale.length > 0 && (
        <StaleBaselinesSheet
          form={setup.form}
          metrics={stale}
          onSave={save}
          onClose={() => setStale([])}
        />
      )}
    </Screen>
  );
}
