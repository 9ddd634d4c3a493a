// The head of a card: an icon disc, a title over one line, and anything at its end.
import IconDisc from './IconDisc.js';
import Row from './Row.js';
import Titled from './Titled.js';

export default function CardHeading({ icon, tone, title, detail, children }) {
  return (
    <Row gap="md">
      <IconDisc icon={icon} tone={tone} />
      <Titled title={title} detail={detail} detailVariant="caption" numberOfLines={2} />
      {children}
    </Row>
  );
}
