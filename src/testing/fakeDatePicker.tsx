import { TextInput } from 'react-native';

function FakePicker({ value, onChange }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />;
}

export function createFakeDatePicker(presentation = 'dialog') {
  return { presentation, Picker: jest.fn(FakePicker) };
}
