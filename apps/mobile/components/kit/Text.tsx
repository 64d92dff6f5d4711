import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { cn } from './cn';
import { type Tone, TONES } from './tones';

const VARIANTS = {
  display: 'font-black text-[32px] leading-[38px] tracking-tight',
  title: 'font-black text-[24px] leading-[30px] tracking-tight',
  figure: 'font-black text-[20px] leading-[26px] tracking-tight',
  heading: 'font-bold text-[17px] leading-[22px]',
  strong: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-normal text-[15px] leading-[21px]',
  caption: 'font-normal text-[13px] leading-[18px] text-quiet',
  label: 'font-semibold text-[11px] leading-[16px] uppercase tracking-[0.8px] text-quiet',
};

/** Text grows to twice its size with the system's setting. What is large already grows less, and stays whole. */
export const MOST_GROWTH = { display: 1, title: 1.5, figure: 1.5 };

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Equal-width digits, so that amounts line up. A `figure` always has them. */
  numeric?: boolean;
  /** Announces the text as a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, numeric, level, className, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={(MOST_GROWTH as Record<string, number>)[variant] ?? 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      className={cn('text-ink', VARIANTS[variant], tone && TONES[tone].text, className)}
      style={numeric || variant === 'figure' ? [TABULAR, style] : style}
    />
  );
}
