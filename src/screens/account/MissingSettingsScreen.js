// Shown in place of the app when it was built without usable Firebase settings.
import { StyleSheet } from 'react-native';
import FieldError from '../../components/fields/FieldError.js';
import Card from '../../components/kit/Card.js';
import EmptyState from '../../components/kit/EmptyState.js';
import FormScroll from '../../components/kit/FormScroll.js';
import { Spacing } from '../../constants/theme.js';

export default function MissingSettingsScreen({ problems }) {
  return (
    <FormScroll contentStyle={styles.page}>
      <EmptyState
        icon="construct"
        tone="behind"
        title="This build is not set up"
        message="Correct these settings in .env and build Sledline again."
      >
        <Card gap="sm">
          {problems.map((problem) => (
            <FieldError key={problem}>{problem}</FieldError>
          ))}
        </Card>
      </EmptyState>
    </FormScroll>
  );
}

const styles = StyleSheet.create({ page: { paddingVertical: Spacing.huge } });
