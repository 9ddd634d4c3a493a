// Reports one of the coach's replies, or changes or withdraws its report.
import { useState } from 'react';
import { reportOf } from '../../domain/chat/messages.js';
import { Report, REPORT_REASONS } from '../../domain/records/actionSchemas.js';
import { put, remove } from '../../domain/records/changes.js';
import { checkForm } from '../../domain/records/fields.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import ChoiceChips from '../fields/ChoiceChips.js';
import Field from '../fields/Field.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Sheet from '../kit/Sheet.js';

export default function ReportSheet({ reply, conversation, onClose }) {
  const { now } = useStores();
  const sent = useRecord('reports', reply.id);
  const save = useSave();
  const [errors, setErrors] = useState({});
  const { form, change, finish } = useDraft(
    `report/${reply.id}`,
    () => ({ reason: sent?.reason ?? null, note: sent?.note ?? '' }),
    { record: sent },
  );

  function edit(fields) {
    setErrors({});
    change(fields);
  }

  async function store(changes, message) {
    if (!(await save(changes, { message }))) return;
    finish();
    onClose();
  }

  function send() {
    const checked = checkForm(Report, reportOf(reply, { ...form, conversation, now: now() }));
    if (checked.errors) return setErrors(checked.errors);
    return store([put('reports', checked.value)], 'Reported. Thank you.');
  }

  const footer = (
    <>
      <AppButton label={sent ? 'Update report' : 'Report'} onPress={send} />
      {sent && (
        <AppButton
          kind="secondary"
          label="Withdraw report"
          onPress={() => store([remove('reports', sent)], 'Report withdrawn')}
        />
      )}
    </>
  );

  return (
    <Sheet
      visible
      title={sent ? 'You reported this reply' : 'Report this reply'}
      footer={footer}
      onClose={onClose}
    >
      <AppText variant="small" tone="secondary">
        The reply and your question are kept for Sledline to review.
      </AppText>
      <Field label="What was wrong?" error={errors.reason}>
        <ChoiceChips
          label="What was wrong?"
          choices={REPORT_REASONS}
          value={form.reason}
          onChange={(reason) => edit({ reason })}
        />
      </Field>
      <TextField
        multiline
        label="Anything to add? (optional)"
        value={form.note}
        error={errors.note}
        onChange={(note) => edit({ note })}
      />
    </Sheet>
  );
}
