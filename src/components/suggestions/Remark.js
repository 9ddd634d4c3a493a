// One line under a preview: what stays as it is, or what Plan check would then say.
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';

export default function Remark({ warns, children }) {
  return (
    <Row align="flex-start">
      <Icon name={warns ? 'alert-circle' : 'checkmark-circle'} tone={warns ? 'behind' : 'ahead'} />
      <AppText variant="small" tone="secondary" grow>
        {children}
      </AppText>
    </Row>
  );
}
