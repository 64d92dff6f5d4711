import { counted } from '@fam/domain/text';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { cn } from '@/components/kit/cn';
import { Icon, type IconName } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { type Tone, TONES } from '@/components/kit/tones';
import { Touchable } from '@/components/kit/Touchable';
import { useOnline, useUnsent } from '@/hooks/useSync';
import { reloadForRelease, releases } from '@/lib/releases';
import { current } from '@/lib/sync/current';

interface StripProps {
  text: string;
  tone: Tone;
  icon: IconName;
  onPress?: () => void;
}

function Strip({ text, tone, icon, onPress }: StripProps) {
  const classes = cn('flex-row items-center justify-center gap-2 px-5 py-1.5', TONES[tone].tint);
  const content = (
    <>
      <Icon name={icon} size={16} color={TONES[tone].color} />
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={14} color={TONES[tone].color} />}
    </>
  );
  return (
    <View role="status" testID="offline-strip">
      {onPress ? (
        <Touchable onPress={onPress} className={cn(classes, 'min-h-11')}>
          {content}
        </Touchable>
      ) : (
        <View className={classes}>{content}</View>
      )}
    </View>
  );
}

/** The line across the top that says when the server is away, or lacks something. `onOpen` leads to the outbox. */
export function OfflineStrip({ onOpen }: { onOpen: () => void }) {
  const online = useOnline();
  const unsent = useUnsent();
  const withoutStore = useStore(current, (state) => state.withoutStore);
  const released = useStore(releases, (state) => state.ready);
  const refused = unsent.filter(({ state }) => state === 'refused').length;
  const offline = online ? '' : 'Offline · ';

  if (refused > 0) {
    const text = `${offline}${counted(refused, 'change needs', 'changes need')} your attention`;
    return <Strip text={text} tone="danger" icon="alert-circle" onPress={onOpen} />;
  }
  if (unsent.length > 0) {
    const text = `${offline}${counted(unsent.length, 'change')} waiting`;
    const icon = online ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return <Strip text={text} tone="warning" icon={icon} onPress={onOpen} />;
  }
  if (!online)
    return (
      <Strip
        text={withoutStore ? `${offline}${withoutStore}` : 'Offline'}
        tone="warning"
        icon="cloud-offline-outline"
      />
    );
  if (released)
    return (
      <Strip text="A new version is ready. Reload" tone="info" icon="refresh" onPress={reloadForRelease} />
    );
  return null;
}
