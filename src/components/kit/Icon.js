// An Ionicon. Icons are decoration: the control or text beside one carries the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Colors } from '../../constants/theme.js';

function Icon({ name, size = 20, tone = 'text', color = Colors[tone], style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}

export default memo(Icon);
