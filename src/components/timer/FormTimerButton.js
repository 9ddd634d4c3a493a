// Times a log form's work in place of the form. With no work yet, it offers something to time.
import { useState } from 'react';
import { SIMULATIONS, simulationSession } from '../../domain/timer/simulation.js';
import { useProfile, useRecord } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import { useTemplates } from '../../hooks/useTemplates.js';
import { useTimeForm } from '../../hooks/useTimeForm.js';
import { useOpenTimer } from '../../hooks/useTimer.js';
import TemplateList from '../blocks/TemplateList.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import RoundButton from '../kit/RoundButton.js';
import Sheet from '../kit/Sheet.js';

const TIME_IT = { icon: 'play', word: 'Time' };

function Choices({ onChoose }) {
  const { division } = useProfile();
  const { pair } = useScoreboard();
  // Two built-in simulations already head the list.
  const templates = useTemplates().filter(
    ({ own, session }) => own || !SIMULATIONS.some(({ title }) => title === session.title),
  );
  return (
    <TemplateList templates={templates} action={TIME_IT} onAdd={onChoose}>
      <ListCard>
        {SIMULATIONS.map((simulation, index) => (
          <ListRow
            key={simulation.title}
            divided={index > 0}
            icon="flag"
            title={simulation.title}
            detail={simulation.detail}
            onPress={() => onChoose(simulationSession({ ...simulation, pair }, division))}
          />
        ))}
      </ListCard>
    </TemplateList>
  );
}

export default function FormTimerButton({ plannedSessionId, formNow }) {
  const { timePlan, timeSession } = useOpenTimer('replace');
  const timeForm = useTimeForm('replace');
  const [choosing, setChoosing] = useState(false);
  const planned = useRecord('plannedSessions', plannedSessionId);

  function time() {
    const form = formNow();
    const { work } = form;
    if (work?.entries.length > 0 || work?.line.trim()) timeForm(form);
    else if (planned && !work) timePlan(planned);
    else setChoosing(true);
  }

  return (
    <>
      <RoundButton icon="stopwatch-outline" label="Timer" onPress={time} />
      <Sheet
        tall
        scroll={false}
        visible={choosing}
        title="What to time"
        onClose={() => setChoosing(false)}
      >
        <Choices onChoose={({ id, ...session }) => timeSession({ ...session, plannedSessionId })} />
      </Sheet>
    </>
  );
}
