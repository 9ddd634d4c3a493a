// A tinted card that says one thing, and may lead somewhere.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Titled from './Titled.js';

export default function Banner({
  tone = 'behind',
  icon = 'alert-circle',
  title,
  detail,
  onPress,
  style,
  children,
}) {
  return (
    <Card tone={tone} gap="md" onPress={onPress} style={[styles.banner, style]}>
      <Row gap="md" role={tone === 'error' ? 'alert' : undefined}>
        <Icon name={icon} size={22} tone={tone} />
        <Titled title={title} detail={detail} variant="small" weight="semibold" />
        {onPress && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: Spacing.md } });
