// A template in the chooser. Opened, it shows every item as this athlete would do it.
import { StyleSheet } from 'react-native';
import { SessionLook, Spacing } from '../../constants/theme.js';
import { INTENSITIES } from '../../data/vocabulary.js';
import { summariseWork } from '../../domain/items/describe.js';
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { formatMinutes } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';
import ItemLines from '../items/ItemLines.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import IconDisc from '../kit/IconDisc.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import Titled from '../kit/Titled.js';

const ADD = { icon: 'add', word: 'Add' };

/** Only the athlete's own has an `onDelete`. */
export default function TemplateCard({
  session,
  open,
  action = ADD,
  onToggle,
  onAdd,
  onEdit,
  onDelete,
}) {
  const itemFormat = useItemFormat();
  const minutes = sessionMinutes(session, itemFormat.library);
  const facts = [
    onDelete && 'Yours',
    minutes && formatMinutes(minutes),
    INTENSITIES[session.intensity],
  ];

  return (
    <Card gap="md" selected={open} style={open ? styles.open : styles.closed}>
      <Row>
        <Tap aria-expanded={open} onPress={onToggle} style={styles.head}>
          <IconDisc {...SessionLook[session.type]} />
          <Titled title={session.title} detail={inOneLine(facts)} detailVariant="caption">
            {!open && (
              <AppText variant="caption" tone="secondary" numberOfLines={1}>
                {summariseWork(session, itemFormat)}
              </AppText>
            )}
          </Titled>
        </Tap>
        <RoundButton icon={action.icon} label={`${action.word} ${session.title}`} onPress={onAdd} />
      </Row>
      {open && (
        <>
          {session.notes ? (
            <AppText variant="small" tone="secondary">
              {session.notes}
            </AppText>
          ) : null}
          <ItemLines notes work={session} />
          {onEdit && (
            <AppButton kind="secondary" icon="create-outline" label="Edit first" onPress={onEdit} />
          )}
          {onDelete && (
            <AppButton
              kind="text"
              icon="trash-outline"
              label="Delete template"
              onPress={onDelete}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  closed: { padding: Spacing.md },
  open: { padding: Spacing.md - 1 },
  head: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
});
