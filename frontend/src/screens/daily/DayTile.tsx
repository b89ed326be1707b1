import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { radius, space, useTheme } from '@/theme';

const APPEARANCES = {
  done: { background: 'accentTint', foreground: 'indigo', icon: 'check' },
  current: { background: 'brand', foreground: 'onBrand', icon: 'book' },
  locked: { background: 'card', foreground: 'tertiary', icon: 'lock' },
} as const;

type DayTileProps = { dayIndex: number; status: keyof typeof APPEARANCES; onPress: () => void };

export function DayTile({ dayIndex, status, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const flexBasis = useTheme().fontScale > 1.2 ? '45%' : '30%';
  const { background, foreground, icon } = APPEARANCES[status];
  const name = t('daily.day', { day: dayIndex });
  const statusName = t(`daily.status.${status}`);
  return (
    <Touchable
      label={`${name}, ${statusName}`}
      disabled={status === 'locked'}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <Card color={background} isCentered style={styles.card}>
        <Icon name={icon} color={foreground} />
        <Text variant="label" color={foreground}>
          {name}
        </Text>
        <Text variant="tag" color={foreground}>
          {statusName}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});
