import type { ReactNode } from 'react';
import { ActivityIndicator, Switch } from 'react-native';

import { type Hue, useTheme } from '@/theme';

import { Icon, IconTile } from './Icon';
import type { IconName } from './icons';
import { Card, Column, Divided, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RowContentProps = {
  icon: IconName;
  title: string;
  detail?: string;
  value?: string;
  hue?: Hue;
  children?: ReactNode;
};

function RowContent({ icon, title, detail, value, hue, children }: RowContentProps) {
  return (
    <Row gap="md">
      <IconTile name={icon} color={hue} />
      <Column isFlexible>
        <Row isSpread>
          <Text variant="label" color={hue === 'red' ? 'red' : 'text'}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="detail" color="tertiary">
              {value}
            </Text>
          )}
        </Row>
        {detail !== undefined && (
          <Text variant="detail" color="tertiary">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

type MenuRowProps = RowContentProps & {
  onPress: () => void;
  isCard?: boolean;
  isBusy?: boolean;
  trailingIcon?: IconName;
};

export function MenuRow({
  onPress,
  isCard,
  isBusy,
  trailingIcon = 'forward',
  ...content
}: MenuRowProps) {
  const { colors } = useTheme();
  const Container = isCard ? Card : Divided;
  const label = [content.title, content.value, content.detail].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} disabled={isBusy} aria-busy={isBusy}>
      <Container>
        <RowContent {...content}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name={trailingIcon} color="tertiary" />
          )}
        </RowContent>
      </Container>
    </Touchable>
  );
}

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Divided>
      <RowContent {...content}>
        <Switch
          aria-label={content.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.onBrand}
          trackColor={{ false: colors.inputBorder, true: colors.brand }}
        />
      </RowContent>
    </Divided>
  );
}
