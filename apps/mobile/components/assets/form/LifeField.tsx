import { LIMITS } from '@fam/domain/limits';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField } from '@/components/kit/form/NumberField';
import { useReferences } from '@/hooks/useReferences';
import { lifeInWords } from '../value/wording';
import type { AssetForm } from './values';

interface LifeFieldProps {
  form: AssetForm;
  /** Takes each chosen category's default, until the user types a life of their own. */
  followsCategory: boolean;
  disabled: boolean;
}

export function LifeField({ form, followsCategory, disabled }: LifeFieldProps) {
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

  const inWords = life >= 12 && life <= LIMITS.lifeMonths && lifeInWords(life);
  return (
    <NumberField
      control={control}
      name="usefulLifeMonths"
      label="Useful life"
      suffix="months"
      required
      disabled={disabled}
      hint={[inWords, usual !== undefined && life === usual && 'from the category']
        .filter(Boolean)
        .join(', ')}
    />
  );
}
