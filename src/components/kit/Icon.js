// A race glyph or an Ionicon. Icons are decoration: the control or text beside one carries the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'lodash/memoize.js';
import { StyleSheet, Text } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { GLYPHS } from '../../constants/glyphs.js';
import { Colors } from '../../constants/theme.js';
import { tones } from './tones.js';

const ofSize = memoize((fontSize) => StyleSheet.create({ icon: { fontSize } }).icon);

export default function Icon({ name, size = 20, tone = 'text', color, style }) {
  const glyph = GLYPHS.get(name);
  // The frame has loaded the font, which the Ionicons component would check again for each icon.
  if (!glyph) {
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.ionicon, ofSize(size), color ? { color } : tones[tone], style]}
      >
        {String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help)}
      </Text>
    );
  }

  const ink = color ?? Colors[tone];
  const pen = { fill: 'none', stroke: ink, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" style={style}>
      <Circle cx={glyph.head[0]} cy={glyph.head[1]} r={2.6} fill={ink} />
      <Path d={glyph.lines} strokeWidth={2.2} {...pen} />
      {glyph.cord && <Path d={glyph.cord} strokeWidth={1} {...pen} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  ionicon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
