// Everything that an import would save, before it does.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import CardList from '../kit/CardList.js';
import Screen from '../kit/Screen.js';
import ImportedCard from './ImportedCard.js';
import ImportQuestions from './ImportQuestions.js';
import NamesSheet from './NamesSheet.js';

export default function ImportPreview({ importing, onSave }) {
  const { plan, unitsToAsk, choices, choose, pick, startOver } = importing;
  const [matching, setMatching] = useState(false);
  const lacksUnit = unitsToAsk.some((unit) => !choices.units?.[unit]);

  const footer =
    plan.changes.length === 0 ? (
      <AppButton label="Choose other files" onPress={pick} />
    ) : (
      <>
        {lacksUnit && (
          <AppText variant="small" tone="secondary" align="center">
            The file names no unit, so choose it above.
          </AppText>
        )}
        <AppButton label="Save" disabled={lacksUnit} onPress={onSave} />
      </>
    );

  return (
    <Screen title="Import" scroll={false} footer={footer} onBack={startOver}>
      <CardList
        data={lacksUnit ? [] : plan.entries}
        keyExtractor={({ log }) => log.id}
        ListHeaderComponent={
          <ImportQuestions importing={importing} onNames={() => setMatching(true)} />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => (
          <ImportedCard
            entry={item}
            answer={choices.answers?.[item.log.id]}
            onAnswer={(answer) => choose('answers', item.log.id, answer)}
          />
        )}
      />
      {matching && (
        <NamesSheet
          names={plan.names}
          onMatch={(key, id) => choose('names', key, id)}
          onClose={() => setMatching(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: Spacing.md } });
