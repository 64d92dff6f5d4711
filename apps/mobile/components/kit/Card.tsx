import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which then holds no other. */
  onPress?: () => void;
  /** The larger radius and padding of the card that opens a record. */
  hero?: boolean;
  /** For a group of rows: a hairline between the children. */
  divided?: boolean;
  className?: string;
  testID?: string;
  'aria-label'?: string;
}

export function Card({ children, onPress, hero, divided, className, ...props }: CardProps) {
  const classes = cn(
    'border border-line bg-card',
    hero ? 'rounded-3xl p-5' : 'rounded-2xl p-4',
    divided && 'py-1',
    className,
  );
  const content = divided
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))
    : children;
  return onPress ? (
    <Touchable {...props} onPress={onPress} className={classes}>
      {content}
    </Touchable>
  ) : (
    <View {...props} className={classes}>
      {content}
    </View>
  );
}

export const Divider = ({ className }: { className?: string }) => (
  <View className={cn('h-px bg-line', className)} />
);
