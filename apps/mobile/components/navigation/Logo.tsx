import { SvgXml } from 'react-native-svg';
import { logoSvg } from '@/theme';

export const Logo = ({ size }: { size: number }) => (
  <SvgXml aria-hidden xml={logoSvg()} width={size} height={size} />
);
