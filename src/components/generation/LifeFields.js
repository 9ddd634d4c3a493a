// What the plan must fit around. Each entry is a line, and opens to be edited.
import isEmpty from 'lodash/isEmpty.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { DESCRIBE_ENTRY } from '../../domain/generation/askWording.js';
import { BLANKS, errorsUnder } from '../../domain/generation/lifeForm.js';
import { PREF_LIMITS } from '../../domain/records/planPrefs.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';
import TextButton from '../kit/TextButton.js';
import LifeEntryFields from './LifeEntryFields.js';

const LISTS = {
  fixedSessions: { icon: 'repeat', tone: 'strength', label: 'Weekly class' },
  away: { icon: 'airplane', tone: 'run', label: 'Time away' },
  otherRaces: { icon: 'flag', tone: 'ahead', label: 'Another race' },
};

export default function LifeFields({ form, errors, onChange }) {
  const [openPath, setOpenPath] = useState(null);
  useTapShield(openPath);

  function add(list) {
    setOpenPath(`${list}.${form[list].length}`);
    onChange({ [list]: [...form[list], BLANKS[list]] });
  }

  function drawEntry(list, entry, index) {
    const path = `${list}.${index}`;
    const { icon, tone } = LISTS[list];
    const words = DESCRIBE_ENTRY[list](entry);
    const wrong = errorsUnder(errors, path);
    const open = path === openPath || !isEmpty(wrong);
    const replaceWith = (...entries) =>
      onChange({ [list]: form[list].flatMap((each, at) => (at === index ? entries : each)) });
    return (
      <ListCard key={path} selected={open}>
        <ListRow
          {...{ icon, tone, ...words }}
          aria-expanded={open}
          trailing={
            <Icon name={open ? 'chevron-up' : 'create-outline'} size={18} tone="secondary" />
          }
          onPress={() => setOpenPath(open ? null : path)}
        />
        {open && (
          <Column gap="md" style={styles.fields}>
            <LifeEntryFields
              {...{ list, entry }}
              errors={wrong}
              onChange={(fields) => {
                setOpenPath(path);
                replaceWith({ ...entry, ...fields });
              }}
            />
            <Row spread>
              <TextButton
                tone="error"
                label="Remove"
                spokenLabel={`Remove ${words.title}`}
                onPress={() => {
                  setOpenPath(null);
                  replaceWith();
                }}
              />
              <TextButton label="Done" onPress={() => setOpenPath(null)} />
            </Row>
          </Column>
        )}
      </ListCard>
    );
  }

  return (
    <Column gap="sm">
      {Object.keys(LISTS).flatMap((list) =>
        form[list].map((entry, index) => drawEntry(list, entry, index)),
      )}
      <Row wrap>
        {Object.entries(LISTS)
          .filter(([list]) => form[list].length < PREF_LIMITS[list])
          .map(([list, { label }]) => (
            <Chip
              key={list}
              icon="add"
              label={label}
              spokenLabel={`Add ${label.toLowerCase()}`}
              onPress={() => add(list)}
            />
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: Spacing.xs } });
