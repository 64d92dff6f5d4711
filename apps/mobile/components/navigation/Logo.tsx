import { SvgXml } from 'react-native-svg';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { APP_NAME, logoSvg } from '@/theme';

export const Logo = ({ size }: { size: number }) => (
  <SvgXml aria-hidden xml={logoSvg()} width={size} height={size} />
);

export const AppName = ({ className }: { className?: string }) => (
  <Text
    maxFontSizeMultiplier={1.3}
    className={cn('font-black text-[20px] leading-[26px] tracking-tight', className)}
  >
    {APP_NAME}
  </Text>
);
