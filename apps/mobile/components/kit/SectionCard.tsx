import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { type Action, Button } from './Button';
import { Card } from './Card';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionCardProps {
  title: string;
  icon?: IconName;
  /** A count or a few words after the title, which stay in view when the section is closed. */
  summary?: string;
  /** A link at the right of the title, such as "View all". */
  action?: Action;
  collapsible?: boolean;
  initiallyOpen?: boolean;
  children: ReactNode;
  className?: string;
  testID?: string;
}

export function SectionCard(props: SectionCardProps) {
  const {
    title,
    icon,
    summary,
    action,
    collapsible,
    initiallyOpen = true,
    children,
    className,
    testID,
  } = props;
  const [open, setOpen] = useState(initiallyOpen);
  const headClasses = 'min-h-14 flex-1 flex-row items-center gap-2.5 rounded-2xl px-4 py-2';
  const head = (
    <>
      {icon && <Icon name={icon} color="brand" />}
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {summary ? <Text variant="caption">{summary}</Text> : null}
      </View>
    </>
  );
  const link = action && (
    <Button {...action} variant="plain" small aria-label={`${action.label}: ${title}`} />
  );

  return (
    <Card className={cn('p-0', className)} testID={testID}>
      {collapsible ? (
        <View className="flex-row">
          <Touchable aria-expanded={open} onPress={() => setOpen(!open)} className={headClasses}>
            {head}
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="quiet" />
          </Touchable>
        </View>
      ) : (
        <View className="flex-row items-center pr-1">
          <View className={headClasses}>{head}</View>
          {link}
        </View>
      )}
      {(open || !collapsible) && (
        <View className="gap-3 px-4 pb-4">
          {children}
          {collapsible && link}
        </View>
      )}
    </Card>
  );
}
