// A button that times what is left of a log that has been begun.
import { useTimeForm } from '../../hooks/useTimeForm.js';
import AppButton from '../kit/AppButton.js';

export default function TimeFormButton({ form, ...look }) {
  const timeForm = useTimeForm();
  return <AppButton {...look} onPress={() => timeForm(form)} />;
}
