// Hands words to the phone's share sheet.
import { Share } from 'react-native';

export const shareText = (message) => Share.share({ message });
