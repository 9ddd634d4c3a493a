// Small text on a chart. It keeps its size, because the chart's own label says it all in words.
import { Type } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';

export const LABEL_HEIGHT = Type.caption.lineHeight;

export default function ChartLabel(props) {
  return <AppText variant="caption" tone="secondary" tabular allowFontScaling={false} {...props} />;
}
