// One version of a record in full. What differs from the `other` version stands out.
import isEqual from 'lodash/isEqual.js';
import { describeVersion } from '../../domain/sync/describe.js';
import { useLibrary } from '../../hooks/useRecords.js';
import ItemLines from '../items/ItemLines.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import FactRow from '../kit/FactRow.js';

const DIFFERS = { tone: 'accent', weight: 'semibold' };

const workOf = ({ id, order, ...work }) => work;

export default function VersionCard({ label, kind, record, other = record, selected }) {
  const library = useLibrary();
  const { title, facts } = describeVersion({ kind, record }, library);
  const theirs = describeVersion({ kind, record: other }, library);
  const otherFacts = new Map(theirs.facts);
  const lookOf = (item) =>
    !other.items?.some((each) => isEqual(workOf(each), workOf(item))) && DIFFERS;

  return (
    <Card label={label} selected={selected} gap="sm">
      {label && (
        <AppText variant="overline" tone={selected ? 'accent' : 'secondary'}>
          {label}
        </AppText>
      )}
      <AppText variant="heading" {...(title !== theirs.title && DIFFERS)}>
        {title}
      </AppText>
      {facts.map(([name, value]) => (
        <FactRow
          key={name}
          label={name}
          value={value}
          {...(otherFacts.get(name) !== value && DIFFERS)}
        />
      ))}
      {record.items?.length > 0 && (
        <>
          <Divider />
          <ItemLines work={record} notes lookOf={lookOf} />
        </>
      )}
    </Card>
  );
}
