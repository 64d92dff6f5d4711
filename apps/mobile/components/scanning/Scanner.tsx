import { useState } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import { LabelledInput } from '@/components/kit/form/TextField';
import { Viewfinder } from './Viewfinder';

/** Reads a tag from a QR code or a barcode, or from the keyboard. A handheld scanner types into the same field. */
export function Scanner({ onScan }: { onScan: (tag: string) => void }) {
  const [typed, setTyped] = useState('');
  const enter = () => {
    if (typed.trim()) onScan(typed.trim());
    setTyped('');
  };
  return (
    <View className="gap-4">
      <Viewfinder onRead={onScan} />
      <LabelledInput
        label="Or type the tag"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={enter}
        // A phone's keyboard would hide the outcome; a desk scanner needs the field to keep the focus.
        blurOnSubmit={Platform.OS !== 'web'}
        returnKeyType="go"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        suffix={
          <IconButton
            bare
            icon="arrow-forward-circle"
            color="good"
            label="Use this tag"
            className="-mr-3"
            disabled={!typed.trim()}
            onPress={enter}
          />
        }
      />
    </View>
  );
}
