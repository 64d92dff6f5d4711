import { type ReactNode, useEffect, useState } from 'react';
import { Modal, View } from 'react-native';
import { cn } from './cn';
import { rescueFocus } from './web-focus';

interface WebDialogProps {
  label: string;
  onRequestClose: () => void;
  onShow?: () => void;
  /** Places the panel. */
  className?: string;
  children: ReactNode;
}

/** A modal dialog in a browser: it holds the focus and gives it back, and Escape or a click outside closes it. */
export function WebDialog({ label, className, children, ...modal }: WebDialogProps) {
  // The library misses an opener that was busy meanwhile, or that lost the focus to a field at once.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => rescueFocus(opener), [opener]);
  return (
    // The library takes the role from a dialog that lies under another, but leaves it marked as modal.
    <Modal {...modal} transparent aria-label={label} accessibilityRole={'dialog' as never}>
      <View className={cn('flex-1 animate-fade items-center bg-black/50', className)}>
        <div onClick={modal.onRequestClose} style={{ position: 'absolute', inset: 0 }} />
        {children}
      </View>
    </Modal>
  );
}
