// A sheet of actions, each { icon, title, detail, tone, disabled, onPress }. Falsy ones are left out.
import Column from './Column.js';
import ListRow from './ListRow.js';
import Sheet from './Sheet.js';

export default function MenuSheet({ actions, onClose, ...sheet }) {
  return (
    <Sheet onClose={onClose} {...sheet}>
      <Column>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <ListRow
            key={row.title}
            trailing={null}
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
