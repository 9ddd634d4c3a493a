// iOS: pressing the current choice opens the system's wheel in a sheet.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Colors } from '../../constants/theme.js';
import AppButton from '../kit/AppButton.js';
import Sheet from '../kit/Sheet.js';
import Tap from '../kit/Tap.js';

export default function ChoicePicker({ label, choices, value, onChange, children }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Tap label={label} aria-valuetext={choices[value]} onPress={() => setOpen(true)}>
        {children}
      </Tap>
      <Sheet
        visible={open}
        title={label}
        scroll={false}
        onClose={close}
        footer={<AppButton label="Done" onPress={close} />}
      >
        <Picker selectedValue={value} onValueChange={(choice) => onChange(choice)}>
          {Object.entries(choices).map(([choice, text]) => (
            <Picker.Item key={choice} value={choice} label={text} color={Colors.text} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}
