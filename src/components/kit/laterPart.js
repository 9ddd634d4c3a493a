// A start loads the code for Today alone. This stands in for a component of the rest.
import { createContext, createElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasHistory } from '../../hooks/useStores.js';

/** The parts of navigation/laterParts.js, or null until they are loaded. */
export const LaterPartsContext = createContext(null);

export const Waiting = () => <View aria-busy style={styles.waiting} />;

/** The part of this name. It is drawn once its code is loaded and the whole history is read. */
export function laterPart(name, Placeholder = Waiting) {
  return function LaterPart(props) {
    const parts = use(LaterPartsContext);
    const hasHistory = useHasHistory();
    return parts && hasHistory ? createElement(parts[name](), props) : <Placeholder />;
  };
}

const styles = StyleSheet.create({ waiting: { position: 'absolute', width: 1, height: 1 } });
