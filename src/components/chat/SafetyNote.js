// The app's own advice about a warning sign, set apart from whatever the coach says.
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import RichText from './RichText.js';

export default function SafetyNote({ text }) {
  return (
    <Card tone="error" gap="sm" role="alert">
      <Row>
        <Icon name="medkit" size={18} tone="error" />
        <AppText variant="overline" tone="error" grow>
          Your health comes first
        </AppText>
      </Row>
      <RichText text={text} boldTone="text" />
    </Card>
  );
}
