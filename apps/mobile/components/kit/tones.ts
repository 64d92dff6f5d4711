import type { ColorRole } from '@/theme';

export type Tone = 'neutral' | 'good' | 'warning' | 'danger' | 'info';

/** Each tone's text colour, and the tint that it is readable on. */
export const TONES = {
  neutral: { color: 'quiet', text: 'text-quiet', tint: 'bg-raised' },
  good: { color: 'good', text: 'text-good', tint: 'bg-good-tint' },
  warning: { color: 'warning', text: 'text-warning', tint: 'bg-warning-tint' },
  danger: { color: 'danger', text: 'text-danger', tint: 'bg-danger-tint' },
  info: { color: 'info', text: 'text-info', tint: 'bg-info-tint' },
} as const satisfies Record<Tone, { color: ColorRole; text: string; tint: string }>;
