import { View } from 'react-native';
import { Button } from './Button';
import { useOpenQuestion } from './confirm';
import { Text } from './Text';
import { WebDialog } from './WebDialog';

/** Shows the question of `confirm` in a browser. Mounted once, at the root. */
export function ConfirmDialog() {
  const question = useOpenQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <WebDialog label={title} onRequestClose={() => answer(false)} className="justify-center p-5">
      <View className="max-h-full w-full max-w-[420px] gap-2 overflow-y-auto rounded-3xl border border-line bg-ground p-6">
        <Text variant="heading" level={2} className="font-black text-[20px] leading-[26px]">
          {title}
        </Text>
        <Text className="text-quiet">{message}</Text>
        <View className="mt-4 flex-row flex-wrap gap-2">
          <Button
            label={cancelLabel}
            variant="secondary"
            small
            className="grow"
            onPress={() => answer(false)}
          />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            small
            className="grow"
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </WebDialog>
  );
}
