import { type ReactNode, type Ref, useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getFontStyle, MIN_TARGET_SIZE, radius, space, useTheme } from '@/theme';

import { RevealFieldContext } from './FormBody';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** `value` and `maxLength` are left out: on iOS they interrupt Japanese composition. */
type InputProps = Omit<TextInputProps, 'value' | 'maxLength'> & {
  label: string;
  ref?: Ref<TextInput>;
};

function Input({ label, style, ...props }: InputProps) {
  const { colors, fontScale, scheme } = useTheme();
  const { fontFamily, fontSize } = getFontStyle('reading', fontScale);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.tertiary}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

type TextFieldProps = InputProps & {
  hint?: string;
  error?: string;
  counter?: string;
  accessory?: ReactNode;
};

export function TextField({ hint, error, counter, accessory, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.inputBorder;
  const note = error ?? hint;
  const revealField = useContext(RevealFieldContext);
  const offsetY = useRef(0);
  useAnnouncement(error);

  function handleFocus() {
    setIsFocused(true);
    revealField?.(offsetY.current);
  }

  return (
    <Column gap="xs" onLayout={({ nativeEvent }) => (offsetY.current = nativeEvent.layout.y)}>
      <Row isSpread>
        <Text variant="cell" color="secondary" isBold>
          {props.label}
        </Text>
        {counter !== undefined && (
          <Text variant="detail" color={error ? 'red' : 'tertiary'}>
            {counter}
          </Text>
        )}
      </Row>
      <Row style={[styles.field, { borderColor: error ? colors.red : idleBorderColor }]}>
        <Input
          {...props}
          accessibilityHint={note}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={props.multiline && styles.multiline}
        />
        {accessory}
      </Row>
      {note !== undefined && (
        <Text variant="detail" color={error ? 'red' : 'tertiary'}>
          {note}
        </Text>
      )}
    </Column>
  );
}

export function SearchField(props: InputProps) {
  const { colors } = useTheme();
  return (
    <Row isFlexible style={[styles.search, { backgroundColor: colors.card }]}>
      <Icon name="search" color="tertiary" size={18} />
      <Input
        role="searchbox"
        placeholder={props.label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 140,
    maxHeight: 220,
    paddingVertical: space.sm,
    paddingRight: space.sm,
    textAlignVertical: 'top',
  },
  field: {
    borderWidth: 1.5,
    borderRadius: radius.control,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  search: { borderRadius: radius.card, paddingHorizontal: space.lg },
});
