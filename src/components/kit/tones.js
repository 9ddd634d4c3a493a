// Each colour as a style for text and icons, made once.
import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/theme.js';

export const tones = StyleSheet.create(mapValues(Colors, (color) => ({ color })));
