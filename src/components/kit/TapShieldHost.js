// Notes where each touch lands, and draws the patch with which `useTapShield` covers that spot.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShieldContext } from '../../hooks/useTapShield.js';

const DOUBLE_TAP_MS = 350;
// A slow screen can take this long to answer the first tap, with the second waiting behind it.
const RECENT_MS = 1500;
const REACH = 28;

function createShield(cover) {
  let touch = {};
  return {
    noteTouch({ nativeEvent: { pageX, pageY } }) {
      touch = { at: Date.now(), left: pageX - REACH, top: pageY - REACH };
      return false;
    },
    raise() {
      const { at, ...spot } = touch;
      if (Math.abs(Date.now() - at) < RECENT_MS) cover(spot);
    },
  };
}

export default function TapShieldHost({ children }) {
  const [spot, setSpot] = useState(null);
  const [{ noteTouch, raise }] = useState(() => createShield(setSpot));

  useEffect(() => {
    const timer = spot && setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      <TapShieldContext value={raise}>{children}</TapShieldContext>
      {/* A phone would drop a view that draws nothing. */}
      {spot && <View collapsable={false} style={[styles.patch, spot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  patch: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
