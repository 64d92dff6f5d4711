import { type Role, ROLE_LABELS } from '@fam/domain/roles';
import { type Control, useWatch } from 'react-hook-form';
import { SelectField } from '@/components/kit/form/SelectField';
import { optionsOf } from '@/components/kit/options';
import { ROLE_DETAILS } from './roles';

export function RoleField({ control }: { control: Control<{ email: string; role: Role }> }) {
  const role = useWatch({ control, name: 'role' });
  return (
    <SelectField
      control={control}
      name="role"
      label="Role"
      required
      options={optionsOf(ROLE_LABELS)}
      hint={`${ROLE_DETAILS[role].summary}.`}
    />
  );
}
