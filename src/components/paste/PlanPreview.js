// Paste a plan's second step: the block as it would be saved, with what needs a look first.
import { useState } from 'react';
import { buildWeeks } from '../../domain/blocks/calendar.js';
import { withFix, withText } from '../../domain/blocks/paste/doubts.js';
import { describeDates } from '../../domain/blocks/status.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { countOf } from '../../utils/words.js';
import VolumeStrip from '../blocks/VolumeStrip.js';
import FieldError from '../fields/FieldError.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import DraftBanner from '../kit/DraftBanner.js';
import Screen from '../kit/Screen.js';
import Titled from '../kit/Titled.js';
import PastedSessionSheet from './PastedSessionSheet.js';
import PlanLooks from './PlanLooks.js';
import PlanPlacing from './PlanPlacing.js';
import PlanWeeks from './PlanWeeks.js';

export default function PlanPreview({ preview, draft, isNew, onEdit, onSave }) {
  const { form, change } = draft;
  const { block, rows, looks, errors, changes } = preview;
  const library = useLibrary();
  const { paces, today, raceDate } = useAthleteFacts();
  const [openId, setOpenId] = useState(null);

  const sessions = rows.map(({ session }) => session);
  const weeks = errors.endDate ? [] : buildWeeks({ block, sessions, library, paces });
  const openRow = rows.find(({ session }) => session.id === openId);
  const count = countOf(rows.length, 'session');

  return (
    <Screen
      title="Preview"
      onBack={onEdit}
      footer={
        <>
          {!changes && <FieldError>{errors.plan ?? errors.name}</FieldError>}
          <AppButton
            label={isNew ? 'Save block' : `Add ${count}`}
            disabled={!changes}
            onPress={onSave}
          />
        </>
      }
    >
      <DraftBanner draft={draft} />
      <Card gap="md">
        <Titled
          variant="figure"
          title={count}
          detail={
            describeDates(block, today) + (block.endDate === raceDate ? ', ending on race day' : '')
          }
        />
        {weeks.length > 1 && (
          <VolumeStrip
            height={44}
            weeks={weeks.map((week) => ({ ...week, lit: week.minutes > 0 }))}
          />
        )}
      </Card>
      <PlanLooks
        {...{ looks, rows }}
        onFix={(fix) => change((latest) => withFix(latest, fix))}
        onOpen={setOpenId}
      />
      {isNew && (
        <TextField
          label="Block name"
          value={block.name}
          error={errors.name}
          onChange={(name) => change({ name })}
        />
      )}
      <PlanPlacing {...{ preview, form, change }} />
      <PlanWeeks weeks={weeks} onOpen={setOpenId} />
      {openRow && (
        <PastedSessionSheet
          row={openRow}
          twins={rows.filter(({ pasted }) => pasted === openRow.pasted).length}
          onChange={(text) =>
            change((latest) => withText(latest, { pasted: openRow.pasted, text }))
          }
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
