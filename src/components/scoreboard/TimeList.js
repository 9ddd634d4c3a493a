// A titled card of rows that each end in a time: { id, title, detail, sec, onPress }.
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

export default function TimeList({ title, rows, tone = 'text' }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle small title={title} />
      <ListCard label={title}>
        {rows.map(({ id, sec, ...row }, index) => (
          <ListRow
            key={id ?? row.title}
            divided={index > 0}
            {...row}
            trailing={
              <Row gap="xs">
                <AppText variant="heading" tone={tone} tabular>
                  {timeOrDash(sec)}
                </AppText>
                <Icon name="chevron-forward" size={18} tone={row.onPress ? 'secondary' : 'card'} />
              </Row>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
