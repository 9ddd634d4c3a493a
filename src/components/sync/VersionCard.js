// One version of a record in full. Facts that differ from the `other` version's stand out.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeVersion } from '../../domain/sync/describe.js';
import { useLibrary } from '../../hooks/useRecords.js';
import ItemLines from '../items/ItemLines.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import Row from '../kit/Row.js';

export default function VersionCard({ label, kind, record, other, selected }) {
  const library = useLibrary();
  const { title, facts } = describeVersion({ kind, record }, library);
  const otherFacts = new Map(describeVersion({ kind, record: other }, library).facts);

  return (
    <Card label={label} selected={selected} gap="sm">
      <AppText variant="overline" tone={selected ? 'accent' : 'secondary'}>
        {label}
      </AppText>
      <AppText variant="heading">{title}</AppText>
      {facts.map(([name, value]) => (
        <Row key={name} spread wrap style={styles.fact}>
          <AppText variant="small">{name}</AppText>
          <AppText
            variant="small"
            {...(otherFacts.get(name) === value
              ? { tone: 'secondary' }
              : { tone: 'accent', weight: 'semibold' })}
            style={styles.value}
          >
            {value}
          </AppText>
        </Row>
      ))}
      {record.items?.length > 0 && (
        <>
          <Divider />
          <ItemLines items={record.items} notes />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { rowGap: 0, columnGap: Spacing.md },
  value: { flexShrink: 1 },
});
