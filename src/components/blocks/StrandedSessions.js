// The sessions that a block's new dates leave out, each to be moved or deleted before saving.
import { useState } from 'react';
import { describeShift } from '../../domain/blocks/shift.js';
import { suggestShift } from '../../domain/blocks/stranded.js';
import { useToday } from '../../hooks/useToday.js';
import { countOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';
import StrandedSessionCard from './StrandedSessionCard.js';

const PAGE = 10;

export default function StrandedSessions({ block, loggedIds, form, refit, change }) {
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  const { stranded, unsettled, movable } = refit;
  const offeredDays = unsettled ? suggestShift(movable, { block, dates: form, today }) : 0;
  const canShift = offeredDays !== 0 && offeredDays !== form.shiftDays;

  const without = (id) => form.fixes.filter((fix) => fix.id !== id);
  const deleteUnsettled = () =>
    change({
      fixes: stranded.map(({ session, date, fate }) => ({
        id: session.id,
        date: fate === 'moved' ? date : null,
      })),
    });

  return (
    <>
      {form.shiftDays !== 0 && (
        <Banner
          tone="accent"
          icon="swap-horizontal"
          title={`${countOf(movable.length, 'session moves', 'sessions move')} ${describeShift(form.shiftDays)}`}
          detail="They keep their spacing. Logged sessions and a race stay where they are."
        >
          <AppButton
            kind="secondary"
            label="Undo the shift"
            onPress={() => change({ shiftDays: 0 })}
          />
        </Banner>
      )}
      {unsettled > 0 && (
        <Banner
          title={`${countOf(unsettled, 'session is', 'sessions are')} outside these dates`}
          detail={
            canShift
              ? `Shift the plan ${describeShift(offeredDays)}, or move or delete each one.`
              : 'Move or delete each one before saving.'
          }
        >
          {canShift && (
            <AppButton
              icon="swap-horizontal"
              label="Shift them all"
              onPress={() => change({ shiftDays: offeredDays, fixes: [] })}
            />
          )}
          {unsettled > 1 && (
            <AppButton
              kind="secondary"
              label={`Delete all ${unsettled}`}
              onPress={deleteUnsettled}
            />
          )}
        </Banner>
      )}
      {stranded.slice(0, shown).map((outcome) => {
        const { id } = outcome.session;
        return (
          <StrandedSessionCard
            key={id}
            {...outcome}
            logged={loggedIds.has(id)}
            dates={form}
            onFix={(date) => change({ fixes: [...without(id), { id, date }] })}
            onKeep={() => change({ fixes: without(id) })}
          />
        );
      })}
      {stranded.length > shown && (
        <AppButton
          kind="text"
          label={`Show more (${stranded.length - shown})`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
