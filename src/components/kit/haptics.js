// The two things the phone says by touch.
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const feelChoice = () => selectionAsync();
export const feelSuccess = () => notificationAsync(NotificationFeedbackType.Success);
