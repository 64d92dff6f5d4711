import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { TONES } from '@/components/kit/tones';
import { Touchable } from '@/components/kit/Touchable';

interface ResultCheckboxProps {
  label: string;
  /** Completes the accessible name, as every line has the same boxes. */
  tag: string;
  tone: 'good' | 'danger';
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function ResultCheckbox({ label, tag, tone, checked, onChange }: ResultCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={`${label}: ${tag}`}
      onPress={() => onChange(!checked)}
      className={cn(
        'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full border px-2',
        checked ? `border-transparent ${TONES[tone].tint}` : 'border-line bg-ground',
      )}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? tone : 'quiet'} />
      <Text tone={checked ? tone : undefined} className="shrink font-bold text-[14px]">
        {label}
      </Text>
    </Touchable>
  );
}
