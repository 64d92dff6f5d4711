import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import type { AssetForm, FormValues } from './values';

interface FoldProps {
  form: AssetForm;
  /** The fields inside. It is open when one starts with a value, and while one has an error. */
  names: (keyof FormValues)[];
  title: string;
  description: string;
  children: ReactNode;
}

/** Optional fields, folded away so that the form stays short. */
export function Fold({ form, names, title, description, children }: FoldProps) {
  const { errors } = useFormState({ control: form.control });
  const [open, setOpen] = useState(() => form.getValues(names).some(Boolean));
  if (!open && names.some((name) => errors[name])) setOpen(true);
  return (
    <View className="gap-4 border-t border-line pt-3">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-3 px-1"
      >
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="quiet" />
      </Touchable>
      {open && children}
    </View>
  );
}
