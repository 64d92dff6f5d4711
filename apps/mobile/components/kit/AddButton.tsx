import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The round green button that Screen and PagedList float at the bottom right when given `add`. */
export function AddButton({
  label,
  onPress,
  bottom,
}: {
  label: string;
  onPress: () => void;
  bottom: number;
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute right-5 z-10 h-16 w-16 items-center justify-center rounded-full bg-brand"
      style={{ bottom: bottom + 20, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
    >
      <Icon name="add" size={32} color="onAction" />
    </Touchable>
  );
}
