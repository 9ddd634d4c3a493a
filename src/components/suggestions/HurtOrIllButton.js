// The way from Today to rest days, or to training round an injury.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import TextButton from '../kit/TextButton.js';

export default function HurtOrIllButton() {
  const navigation = useNavigation();
  return (
    <TextButton
      tone="secondary"
      icon="medkit-outline"
      label="I’m hurt or ill"
      onPress={() => navigation.navigate(Routes.HurtOrIll)}
    />
  );
}
