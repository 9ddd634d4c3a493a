// A race's laps beside the splits that they would become, for the athlete to confirm.
import range from 'lodash/range.js';
import without from 'lodash/without.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Size } from '../../constants/theme.js';
import { raceOfLaps } from '../../domain/imports/raceLaps.js';
import { RACE_KINDS } from '../../domain/logs/raceForm.js';
import { useProfile, useRecordList } from '../../hooks/useRecords.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { formatDuration } from '../../utils/durations.js';
import FieldError from '../fields/FieldError.js';
import Segments from '../fields/Segments.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';

export default function RaceLapsSheet({ activity, date, race, onChoose, onClose }) {
  const { division } = useProfile();
  const planned = useRecordList('plannedSessions').find(
    (one) => one.date === date && one.purpose === 'simulation',
  );
  const [purpose, setPurpose] = useState((race ?? planned)?.purpose ?? 'race');
  const [joined, setJoined] = useState(race?.joined ?? []);
  const { laps, problem } = raceOfLaps(activity, { joined, division });
  useTapShield(joined);

  function confirm() {
    onChoose({ purpose, joined });
    onClose();
  }
  const part = (place) => {
    const next = laps[place + 1]?.index ?? Math.max(...joined) + 1;
    setJoined(without(joined, ...range(laps[place].index, next)));
  };

  const footer = (
    <>
      {problem && <FieldError>{problem}</FieldError>}
      <AppButton label="Use these splits" disabled={Boolean(problem)} onPress={confirm} />
    </>
  );
  return (
    <Sheet visible tall title="Laps as splits" footer={footer} onClose={onClose}>
      <Segments hideLabel label="Kind" choices={RACE_KINDS} value={purpose} onChange={setPurpose} />
      <Column>
        {laps.map(({ index, sec, label, metric, isJoined }, place) => (
          <Row key={index}>
            <AppText variant="caption" tone="secondary" tabular style={styles.number}>
              {index + 1}
            </AppText>
            <AppText tone={metric ? 'text' : 'secondary'} grow>
              {label}
            </AppText>
            {isJoined && (
              <RoundButton
                plain
                icon="cut-outline"
                label={`Part lap ${index + 1} again`}
                onPress={() => part(place)}
              />
            )}
            <AppText weight="semibold" tabular>
              {formatDuration(sec)}
            </AppText>
            <View style={styles.join}>
              {place > 0 && (
                <RoundButton
                  plain
                  icon="arrow-up"
                  label={`Join lap ${index + 1} to the one above`}
                  onPress={() => setJoined([...joined, index])}
                />
              )}
            </View>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 22 },
  join: { width: Size.touch, height: Size.touch },
});
