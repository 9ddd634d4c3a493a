// One of several large choices: it takes an accent edge and a tick when chosen.
import Card from '../kit/Card.js';
import { feelChoice } from '../kit/haptics.js';
import Icon from '../kit/Icon.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';

export default function OptionCard({ icon, title, detail, selected, disabled, onPress }) {
  function choose() {
    feelChoice();
    onPress();
  }
  return (
    <Card role="radio" aria-checked={selected} onPress={choose} {...{ selected, disabled }}>
      <Row gap="md">
        {icon && <IconDisc icon={icon} tone={disabled ? 'muted' : 'accent'} />}
        <Titled title={title} detail={detail} tone={disabled ? 'muted' : 'text'} />
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={selected ? 'accent' : 'edgeInput'}
        />
      </Row>
    </Card>
  );
}
