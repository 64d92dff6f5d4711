import { Alert, Platform } from 'react-native';
import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The question that ConfirmDialog is showing in a browser, where the system's alert is not available. */
export const useOpenQuestion = create<(Question & { answer: (yes: boolean) => void }) | null>(() => null);

/** Asks before something that cannot be undone. Resolves to true when the user goes ahead. */
export function confirm({ cancelLabel = 'Cancel', ...question }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === 'web') {
      useOpenQuestion.getState()?.answer(false);
      const answer = (yes: boolean) => {
        useOpenQuestion.setState(null, true);
        resolve(yes);
      };
      useOpenQuestion.setState({ ...question, cancelLabel, answer }, true);
      return;
    }
    Alert.alert(
      question.title,
      question.message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: question.confirmLabel,
          style: question.destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
