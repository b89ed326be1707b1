import { LOGIN_ID_LENGTH, PASSWORD_LENGTH, RECOVERY_CODE_LENGTH } from '@konin-biyori/api-contract';
import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components/ui';

const FIELD_KINDS = {
  loginId: { autoComplete: 'username', isSecret: false, limits: LOGIN_ID_LENGTH },
  password: { autoComplete: 'current-password', isSecret: true, limits: PASSWORD_LENGTH },
  newPassword: { autoComplete: 'new-password', isSecret: true, limits: PASSWORD_LENGTH },
  recoveryCode: { autoComplete: 'off', isSecret: false, limits: { max: RECOVERY_CODE_LENGTH } },
} as const;

export type FieldSpec<Values extends FieldValues> = {
  name: Path<Values>;
  kind: keyof typeof FIELD_KINDS;
  hasHint?: boolean;
};

type AccountFieldProps<Values extends FieldValues> = FieldSpec<Values> & {
  control: Control<Values>;
  isLast: boolean;
  onReturn: () => void;
};

export function AccountField<Values extends FieldValues>({
  name,
  kind,
  hasHint,
  control,
  isLast,
  onReturn,
}: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, onChange },
    fieldState,
  } = useController({ name, control });
  const [isRevealed, setIsRevealed] = useState(false);
  const { autoComplete, isSecret, limits } = FIELD_KINDS[kind];
  const rule = t(`account.fields.${kind}.rule`, limits);

  return (
    <TextField
      ref={ref}
      label={t(`account.fields.${kind}.label`)}
      hint={hasHint ? rule : undefined}
      error={fieldState.invalid ? rule : undefined}
      onChangeText={onChange}
      autoComplete={autoComplete}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType={isSecret ? 'ascii-capable' : 'email-address'}
      secureTextEntry={isSecret && !isRevealed}
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={onReturn}
      accessory={
        isSecret && (
          <IconButton
            icon={isRevealed ? 'eyeOff' : 'eye'}
            color="secondary"
            label={t(isRevealed ? 'account.hide' : 'account.show')}
            isSelection
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}
