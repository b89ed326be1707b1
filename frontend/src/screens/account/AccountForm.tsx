import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod';

import { Button, Screen, FormBody, Text, TopBar } from '@/components/ui';

import { AccountField, type FieldSpec } from './AccountField';
import { RequestError } from './RequestError';

type AccountFormProps<Values extends FieldValues> = {
  title: string;
  message: string;
  submitLabel: string;
  /** The contract's schema, so that the form and the server accept the same input. */
  schema: z.ZodType<Values, Values>;
  fields: FieldSpec<Values>[];
  onSubmit: (values: Values) => Promise<void>;
  /** Keeps the screen open during the request, whose response holds a recovery code. */
  holdsScreen?: boolean;
  children?: ReactNode;
};

export function AccountForm<Values extends FieldValues>({
  title,
  message,
  submitLabel,
  schema,
  fields,
  onSubmit,
  holdsScreen = false,
  children,
}: AccountFormProps<Values>) {
  const { control, handleSubmit, setFocus } = useForm<Values>({ resolver: zodResolver(schema) });
  const request = useMutation({ mutationFn: onSubmit, onMutate: () => Keyboard.dismiss() });

  usePreventRemove(holdsScreen && request.isPending, () => undefined);

  function submitForm() {
    if (!request.isPending) void handleSubmit((values) => request.mutate(values))();
  }

  return (
    <Screen
      header={<TopBar title={title} />}
      footer={<Button label={submitLabel} isBusy={request.isPending} onPress={submitForm} />}
    >
      <FormBody>
        <Text color="secondary">{message}</Text>
        <RequestError error={request.error} />
        {fields.map((field, index) => {
          const nextField = fields[index + 1];
          return (
            <AccountField
              key={field.name}
              {...field}
              control={control}
              isLast={!nextField}
              onReturn={nextField ? () => setFocus(nextField.name) : submitForm}
            />
          );
        })}
        {children}
      </FormBody>
    </Screen>
  );
}
