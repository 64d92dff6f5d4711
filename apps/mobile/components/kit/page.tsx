import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { RefreshControl, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/theme';
import { AddButton } from './AddButton';
import { Button } from './Button';
import { cn } from './cn';
import { Text } from './Text';
import { useArrivalFocus } from './useArrivalFocus';
import { useCramped, useWide } from './useWide';

// What Screen, FormScreen and PagedList have in common.

const MAX_WIDTHS = { narrow: 640, normal: 880, wide: 1160 };

export interface PageProps {
  title: string;
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main "add" action: a floating round button on a phone, a labelled one beside the title when wide. */
  add?: { label: string; onPress: () => void } | false;
  /** Stays in view below the content, for the screen's main button. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
}

/** Inside the tabs, the bar already keeps content clear of the home indicator. */
function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  return use(BottomTabBarHeightContext) === undefined || wide ? bottom : 0;
}

function useColumn(width: PageProps['width'] = 'normal'): ViewStyle {
  return {
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: useWide() ? 32 : 20,
  };
}

/** The centred column of a page's scrolling content, with room below for whatever floats over it. */
export function useContentStyle({ width, add, footer }: PageProps): ViewStyle {
  const wide = useWide();
  const inset = useBottomInset();
  return {
    ...useColumn(width),
    paddingTop: wide ? 28 : 16,
    paddingBottom: (add && !wide ? 104 : 24) + (footer ? 0 : inset),
  };
}

/** The spinner shows for the user's own pull only, not for refreshes in the background. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}

export function PageTitle({ title, subtitle, actions, add }: PageProps) {
  const wide = useWide();
  const cramped = useCramped();
  return (
    <View className={cn('flex-row items-center gap-2', cramped && 'flex-wrap')}>
      <View className={cramped ? 'w-full' : 'flex-1'}>
        <Text variant="title" level={1}>
          {title}
        </Text>
        {subtitle ? <Text className="text-[14px] text-quiet">{subtitle}</Text> : null}
      </View>
      {actions}
      {add && wide && <Button {...add} icon="add" small />}
    </View>
  );
}

interface PageFrameProps extends PageProps {
  /** For a form. Elsewhere the keyboard meets the footer first, since a list may have no end to tab to. */
  footerLast?: boolean;
  children: ReactNode;
}

export function PageFrame({ add, footer, footerLast, width, children }: PageFrameProps) {
  const wide = useWide();
  const inset = useBottomInset();
  const column = useColumn(width);
  const bar = footer ? (
    <View className="border-t border-line bg-ground pt-3" style={{ paddingBottom: 12 + inset }}>
      <View className="gap-2" style={column}>
        {footer}
      </View>
    </View>
  ) : null;
  return (
    <View ref={useArrivalFocus()} className={cn('flex-1 bg-ground', !footerLast && 'flex-col-reverse')}>
      {!footerLast && bar}
      <View className="flex-1">
        {add && !wide && <AddButton {...add} bottom={footer ? 0 : inset} />}
        {children}
      </View>
      {footerLast && bar}
    </View>
  );
}
