import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/kit/form/DateField';
import { showFormError } from '@/components/kit/form/FormError';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { NumberField } from '@/components/kit/form/NumberField';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { ReferenceField } from '@/components/references/ReferenceField';
import type { OutboxItem } from '@/lib/outbox/item';
import { writeFor } from '@/lib/outbox/writes/registry';
import { type Fields, labelOf, REFERENCE_FIELDS, useFieldText } from './useFieldText';

interface Shape {
  type?: string;
  format?: string;
  enum?: string[];
  anyOf?: Shape[];
}

/** The fields that a person can correct, each with what its endpoint's schema says of it. */
export function fixableFields({ op, lastError }: OutboxItem, body: Fields) {
  const schema = writeFor(op).endpoint.body;
  const properties = schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties;
  return Object.entries((properties ?? {}) as Record<string, Shape>).flatMap(([name, declared]) => {
    const [shape = declared, alternative] = declared.anyOf ?? [];
    const wanted = name === lastError?.field || (body[name] ?? '') !== '';
    const typable = name in REFERENCE_FIELDS || shape.type === 'string' || shape.type === 'integer';
    return wanted && typable && labelOf(name)
      ? [{ name, shape, nullable: alternative?.type === 'null' }]
      : [];
  });
}

function FieldInput({
  control,
  name,
  shape,
  nullable,
}: ReturnType<typeof fixableFields>[number] & { control: Control<Fields> }) {
  const textOf = useFieldText();
  const bound = { control, name, label: labelOf(name) ?? name };
  const reference = REFERENCE_FIELDS[name];
  if (reference)
    return (
      <ReferenceField
        {...bound}
        kind={reference.kind}
        clearable={nullable}
        multiple={shape.type === 'array'}
      />
    );
  if (shape.enum)
    return (
      <SelectField
        {...bound}
        options={shape.enum.map((value) => ({ value, label: textOf(name, { [name]: value }) ?? value }))}
      />
    );
  if (shape.format === 'date') return <DateField {...bound} nullable={nullable} />;
  return shape.type === 'integer' ? (
    <NumberField {...bound} />
  ) : (
    <TextField {...bound} multiline={/note|reason/.test(name)} />
  );
}

interface FixSheetProps {
  item: OutboxItem;
  body: Fields;
  onResend: (body: Fields) => Promise<unknown>;
  onClose: () => void;
}

/** What was typed for a refused write, open to correction, with the refusal at its field. */
export function FixSheet({ item, body, onResend, onClose }: FixSheetProps) {
  const fields = fixableFields(item, body);
  const form = useForm<Fields>({
    defaultValues: Object.fromEntries(fields.map(({ name }) => [name, body[name]])),
  });
  useEffect(() => showFormError(form, item.lastError), [form, item.lastError]);
  const atFault = ({ name }: { name: string }) => Number(name === item.lastError?.field);
  return (
    <FormSheet
      form={form}
      title={item.effect.label}
      subtitle="Fix and send again"
      submitLabel="Send again"
      onClose={onClose}
      onSubmit={async (values) => {
        await onResend({ ...body, ...values });
        onClose();
      }}
    >
      {[...fields]
        .sort((a, b) => atFault(b) - atFault(a))
        .map((field) => (
          <FieldInput key={field.name} control={form.control} {...field} />
        ))}
    </FormSheet>
  );
}
