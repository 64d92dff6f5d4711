import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isAwaitingServer } from '@/lib/sync/submit';
import { confirmDiscard } from './confirm';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export interface SheetProps {
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Holds typed text: closing asks first. */
  dirty?: boolean;
  tall?: boolean;
  /** Under the title, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A short task over the current screen. Its children stand 16 points apart, and scroll. */
export function Sheet({ visible = true, onClose, title, subtitle, dirty, header, ...frame }: SheetProps) {
  const close = async () => {
    // A refusal may still come, and needs this sheet to show it.
    if (dirty && isAwaitingServer()) return;
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <SheetFrame
      {...frame}
      visible={visible}
      label={title}
      guarded={dirty}
      onRequestClose={close}
      header={
        <>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="title" level={2} className="text-[22px]">
                {title}
              </Text>
              {subtitle ? <Text variant="label">{subtitle}</Text> : null}
            </View>
            <IconButton icon="close" label="Close" onPress={close} />
          </View>
          {header}
        </>
      }
    />
  );
}
