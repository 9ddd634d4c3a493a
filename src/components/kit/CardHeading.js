// The head of a card: an icon disc, a title over one line, and anything at its end.
import AppText from './AppText.js';
import Column from './Column.js';
import IconDisc from './IconDisc.js';
import Row from './Row.js';

export default function CardHeading({ icon, tone, title, detail, children }) {
  return (
    <Row gap="md">
      <IconDisc icon={icon} tone={tone} />
      <Column grow>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
