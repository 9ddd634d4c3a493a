// Covers a footer for a moment after its buttons change, so that the second half of a double tap
// cannot press the new one. It goes last in the footer, with a `key` that changes with the buttons.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

export default function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A phone would drop a view that draws nothing.
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
