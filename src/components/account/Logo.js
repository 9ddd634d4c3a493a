// The app's icon and name, on a violet glow.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { MARK_PATH, MARK_STROKE } from '../../constants/mark.js';
import { Colors } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';

const TILE = 96;
const GLOW = 620;

export default function Logo() {
  return (
    <Column gap="md" align="center">
      <Svg aria-hidden width={GLOW} height={GLOW} style={styles.glow}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={Colors.accentDeep} stopOpacity={0.3} />
            <Stop offset="1" stopColor={Colors.accentDeep} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill="url(#glow)" />
      </Svg>
      <LinearGradient
        colors={[Colors.accent, Colors.accentDeep]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.tile}
      >
        <Svg aria-hidden width={TILE} height={TILE} viewBox="0 0 100 100">
          <Path
            d={MARK_PATH}
            fill="none"
            stroke={Colors.onAccent}
            strokeWidth={MARK_STROKE}
            strokeLinecap="round"
          />
        </Svg>
      </LinearGradient>
      <AppText role="heading" variant="hero">
        Sledline
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: (TILE - GLOW) / 2, pointerEvents: 'none' },
  tile: { borderRadius: TILE * 0.27 },
});
