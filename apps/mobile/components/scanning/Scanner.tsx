import { useState } from 'react';
import { View } from 'react-native';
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
        submitBehavior="submit"
        blurOnSubmit={false}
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
