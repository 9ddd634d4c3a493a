// The sessions of a pasted plan that were not read whole, each with the way to put it right.
import { useState } from 'react';
import { placesOf } from '../../domain/blocks/paste/doubts.js';
import { formatDay } from '../../utils/days.js';
import { countOf, inOneLine } from '../../utils/words.js';
import FieldError from '../fields/FieldError.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';
import TextButton from '../kit/TextButton.js';
import Titled from '../kit/Titled.js';
import ReadingFixes from '../reading/ReadingFixes.js';

const AT_FIRST = 2;
const AT_A_TIME = 10;

function Look({ row, rows, more, onFix, onOpen }) {
  // A line that is being retyped soon stops being the doubt that it was.
  const [fixing, setFixing] = useState({});
  const { id, title, date } = row.session;
  const isRead = !row.problem && row.reading.unread.length + row.reading.newExercises.length === 0;

  function fix(line, text) {
    const found = placesOf({ row, line }, rows);
    const isChoice = found[0]?.choices.some((choice) => choice.text === text);
    const places = fixing.line === line && !isChoice ? fixing.places : found;
    setFixing({ line, places });
    onFix({ places, text });
  }

  return (
    <Column gap="sm">
      <Row>
        {isRead && <Icon name="checkmark-circle" size={22} tone="ahead" />}
        <Titled
          title={title}
          detail={inOneLine([
            formatDay(date),
            isRead && 'read whole',
            more && `also in ${countOf(more, 'other session')}`,
          ])}
          detailVariant="caption"
        />
        <TextButton label="Edit" spokenLabel={`Edit ${title}`} onPress={() => onOpen(id)} />
      </Row>
      {row.problem ? (
        <FieldError>{row.problem}</FieldError>
      ) : (
        <ReadingFixes reading={row.reading} onFix={fix} />
      )}
    </Column>
  );
}

export default function PlanLooks({ looks, rows, onFix, onOpen }) {
  const [count, setCount] = useState(AT_FIRST);
  const [touchedId, setTouchedId] = useState(null);
  const ids = [touchedId, ...looks.slice(0, count).map(({ id }) => id)];
  const shown = rows.filter(({ session }) => ids.includes(session.id));
  if (shown.length === 0) return null;

  return (
    <>
      <Column gap="xs">
        <SectionTitle small title={looks.length ? `${looks.length} to look at` : 'All read'} />
        {looks.length > 0 && (
          <AppText variant="caption" tone="secondary">
            Answer once for the whole plan, or save as it is.
          </AppText>
        )}
      </Column>
      {shown.map((row) => (
        <Look
          key={row.session.id}
          {...{ row, rows, onOpen }}
          more={looks.find(({ id }) => id === row.session.id)?.more}
          onFix={(fix) => {
            setTouchedId(row.session.id);
            onFix(fix);
          }}
        />
      ))}
      {looks.length > count && (
        <AppButton
          kind="secondary"
          label={`Show ${Math.min(AT_A_TIME, looks.length - count)} more`}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </>
  );
}
