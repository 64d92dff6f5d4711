import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useReferences } from '@/hooks/useReferences';
import { LifeField } from '../LifeField';
import type { AssetForm } from './values';

interface UsefulLifeProps {
  form: AssetForm;
  /** Takes each chosen category's default, until the user types a life of their own. */
  followsCategory: boolean;
  disabled: boolean;
}

export function UsefulLife({ form, followsCategory, disabled }: UsefulLifeProps) {
  const { control, getValues, setValue, getFieldState } = form;
  const [categoryId, life] = useWatch({ control, name: ['categoryId', 'usefulLifeMonths'] });
  const usual = useReferences().categories.get(categoryId)?.defaultLifeMonths;

  const followed = useRef(usual);
  useEffect(() => {
    if (!followsCategory || usual === undefined) return;
    if ((getValues('usefulLifeMonths') ?? followed.current) === followed.current)
      setValue('usefulLifeMonths', usual, { shouldValidate: getFieldState('usefulLifeMonths').invalid });
    followed.current = usual;
  }, [followsCategory, usual, getValues, setValue, getFieldState]);

  return (
    <LifeField
      control={control}
      name="usefulLifeMonths"
      label="Useful life"
      required
      disabled={disabled}
      hint={followsCategory && usual !== undefined && life === usual ? 'From the category.' : undefined}
    />
  );
}
