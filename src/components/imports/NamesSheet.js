// Each name in an import that the library lacks, once, to match or to add.
import { useState } from 'react';
import { nearestExercises } from '../../domain/library/search.js';
import { useLibrary } from '../../hooks/useRecords.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import CardList from '../kit/CardList.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';
import ExercisePicker from '../library/ExercisePicker.js';

function NameCard({ name, exercise, isNew, onMatch, onSearch }) {
  const nearest = nearestExercises(useLibrary(), name);
  const offered = new Set(isNew ? nearest : [...nearest, exercise]);
  return (
    <Card gap="sm" label={name}>
      <AppText variant="heading">{name}</AppText>
      <Row wrap>
        <Chip label="New exercise" selected={isNew} onPress={() => onMatch('')} />
        {[...offered].map((each) => (
          <Chip
            key={each.id}
            label={each.name}
            selected={each === exercise}
            onPress={() => onMatch(each.id)}
          />
        ))}
        <Chip icon="search" label="Another" onPress={onSearch} />
      </Row>
    </Card>
  );
}

export default function NamesSheet({ names, onMatch, onClose }) {
  const [searching, setSearching] = useState(null);
  function pick({ id }) {
    onMatch(searching, id);
    setSearching(null);
  }

  return (
    <>
      <Sheet
        visible
        tall
        scroll={false}
        title="Match exercises"
        footer={<AppButton label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <CardList
          data={names}
          renderItem={({ item: { key, ...name } }) => (
            <NameCard
              {...name}
              onMatch={(id) => onMatch(key, id)}
              onSearch={() => setSearching(key)}
            />
          )}
        />
      </Sheet>
      {searching && <ExercisePicker visible onPick={pick} onClose={() => setSearching(null)} />}
    </>
  );
}
