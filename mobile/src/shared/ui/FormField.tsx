import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField } from './TextField';

type FormFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField> & { control: Control<Values>; name: FieldPathByValue<Values, string> };

/** A text field of a React Hook Form, with its error beside it. */
export function FormField<Values extends FieldValues>({ control, name, ...rest }: FormFieldProps<Values>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    return <TextField {...rest} value={field.value} onChangeText={field.onChange} onBlur={field.onBlur} error={fieldState.error?.message} />;
}
