import { useImperativeHandle, useState } from 'react';
import { TextInput, View } from 'react-native';

/** A text input that holds the editor's HTML. */
export function FakeRichEditor({ ref, initialContentHTML, placeholder, onChange }) {
  const [html, setHtml] = useState(initialContentHTML);
  useImperativeHandle(ref, () => ({ setContentHTML: setHtml, registerToolbar: jest.fn() }));
  return (
    <TextInput
      aria-label="Editor"
      placeholder={placeholder}
      value={html}
      onChangeText={(text) => {
        setHtml(text);
        onChange(text);
      }}
    />
  );
}

export function FakeDateTimePicker({ onChange }) {
  return <View testID="date-time-picker" onChange={onChange} />;
}
