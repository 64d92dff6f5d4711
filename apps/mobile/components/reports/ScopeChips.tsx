import type { Scope } from '@fam/domain/api/register';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReferencePicker } from '@/components/references/ReferencePicker';

interface ScopeChipsProps {
  scope: Scope;
  onChange: (change: Scope) => void;
  /** A chip that comes first. */
  children?: ReactNode;
}

/**
 * They wrap rather than scroll, so that no chosen scope is ever out of sight. Archived entries are offered
 * too, since a past date may have assets in them.
 */
export const ScopeChips = ({ scope, onChange, children }: ScopeChipsProps) => (
  <View className="-my-1 flex-row flex-wrap gap-x-1.5">
    {children}
    {(['location', 'department', 'category'] as const).map((kind) => (
      <ReferencePicker
        key={kind}
        chip
        withArchived
        kind={kind}
        value={scope[`${kind}Id`]}
        onChange={(id) => onChange({ [`${kind}Id`]: id ?? undefined })}
      />
    ))}
  </View>
);
