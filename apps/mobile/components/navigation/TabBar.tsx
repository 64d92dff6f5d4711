import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabName } from '@/app/navigation';
import type { Tab } from '@/app/tabs/tab-list';
import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useOrganization } from '@/context/organization';
import { useTaskCounts } from '@/hooks/useTasks';
import { AppName, Logo } from './Logo';

interface TabsProps {
  tabs: readonly Tab[];
  active: TabName;
  onSelect: (name: TabName) => void;
}

export function TabBar({ tabs, active, onSelect }: TabsProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" className="flex-row border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      {tabs.map(({ name, icon, activeIcon }) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === active}
          onPress={() => onSelect(name)}
          className="min-h-[60px] flex-1 items-center justify-center gap-0.5"
        >
          <Icon
            name={name === active ? activeIcon : icon}
            size={22}
            color={name === active ? 'brand' : 'quiet'}
          />
          <Text
            maxFontSizeMultiplier={1.3}
            tone={name === active ? 'good' : 'neutral'}
            className="font-semibold text-[11px] leading-[16px]"
          >
            {name}
          </Text>
          {name === 'Tasks' && <TasksBadge className="absolute left-1/2 top-1.5 ml-1.5" />}
        </Touchable>
      ))}
    </View>
  );
}

/** The tabs on a wide screen. The rail stays in view beside every screen of the stack. */
export function SideRail({ tabs, active, onSelect }: TabsProps) {
  const { organization, member } = useOrganization();
  return (
    <View role="navigation" className="w-60 gap-6 border-r border-line bg-card px-3 py-5">
      <View className="flex-row items-center gap-2.5 px-2">
        <Logo size={34} />
        <AppName />
      </View>
      <View role="tablist" aria-orientation="vertical" className="flex-1 gap-1">
        {tabs.map(({ name, icon, activeIcon }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === active}
            onPress={() => onSelect(name)}
            className={cn(
              'min-h-11 flex-row items-center gap-3 rounded-xl px-3',
              name === active ? 'bg-good-tint' : 'bg-card',
            )}
          >
            <Icon
              name={name === active ? activeIcon : icon}
              size={22}
              color={name === active ? 'brand' : 'quiet'}
            />
            <Text variant="strong" tone={name === active ? 'good' : undefined} className="flex-1">
              {name}
            </Text>
            {name === 'Tasks' && <TasksBadge />}
          </Touchable>
        ))}
      </View>
      <View className="px-3">
        <Text variant="strong" numberOfLines={2}>
          {organization.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
    </View>
  );
}

/** The overdue tasks that this member sees. */
function TasksBadge({ className }: { className?: string }) {
  const count = useTaskCounts().data?.overdue;
  if (!count) return null;
  return (
    <View
      testID="tasks-badge"
      accessible
      role="img"
      aria-label={`${count} overdue`}
      className={cn('min-w-[18px] items-center rounded-full bg-destructive px-1', className)}
    >
      <Text maxFontSizeMultiplier={1.3} className="font-bold text-[11px] leading-[18px] text-on-action">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
