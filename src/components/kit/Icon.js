// A race glyph or an Ionicon. Icons are decoration: the control or text beside one carries the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Circle, Path } from 'react-native-svg';
import { GLYPHS } from '../../constants/glyphs.js';
import { Colors } from '../../constants/theme.js';

export default function Icon({ name, size = 20, tone = 'text', color, style }) {
  const ink = color ?? Colors[tone];
  const glyph = GLYPHS.get(name);
  if (!glyph) return <Ionicons aria-hidden name={name} size={size} color={ink} style={style} />;

  const pen = { fill: 'none', stroke: ink, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" style={style}>
      <Circle cx={glyph.head[0]} cy={glyph.head[1]} r={2.6} fill={ink} />
      <Path d={glyph.lines} strokeWidth={2.2} {...pen} />
      {glyph.cord && <Path d={glyph.cord} strokeWidth={1} {...pen} />}
    </Svg>
  );
}
