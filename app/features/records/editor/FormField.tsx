import type { ComponentProps, ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { Field } from '../../../ui/Field'
import type { FieldName, RecordForm } from './recordForm'

export type FormControl = Control<RecordForm>
type Props = ComponentProps<typeof Field> & { name: FieldName; control: FormControl }

export function FormField({ name, control, ...rest }: Props): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, control })
  return <Field ref={ref} value={value} error={error?.message} onChangeText={onChange} {...rest} />
}
