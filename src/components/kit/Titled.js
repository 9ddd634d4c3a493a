// A title over its detail, taking the rest of a row. Other props style the title.
import AppText from './AppText.js';
import Column from './Column.js';

export default function Titled({ title, detail, detailVariant = 'small', children, ...look }) {
  return (
    <Column grow>
      <AppText variant="heading" {...look}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant={detailVariant} tone="secondary">
          {detail}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}
