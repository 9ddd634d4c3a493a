// iOS signs in with Apple, whose guidelines ask for its own button.
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { Size } from '../../constants/theme.js';
import AppButton from '../kit/AppButton.js';

export default function SignInButton({ busy, onPress }) {
  if (busy) return <AppButton busy kind="secondary" label="Signing in" />;
  return (
    <AppleAuthenticationButton
      accessibilityLabel="Continue with Apple"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={Size.control / 2}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: Size.control } });
