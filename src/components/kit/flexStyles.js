// The gaps and alignments of Row, Column and Card, made once.
import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';

export const gaps = StyleSheet.create(mapValues(Spacing, (gap) => ({ gap })));

export const alignments = StyleSheet.create(
  Object.fromEntries(
    ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'].map((to) => [
      to,
      { alignItems: to },
    ]),
  ),
);
