import { StyleSheet } from 'react-native';

import { type ColorName, radius, space, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MIN_TILE_WIDTH = 70;

export type Metric = { label: string; value: string | number; icon?: IconName };

/** A row of labelled figures. It wraps when the text is large. */
export function Metrics({ metrics, color = 'card' }: { metrics: Metric[]; color?: ColorName }) {
  const { colors, fontScale } = useTheme();
  const tileStyle = { backgroundColor: colors[color], flexBasis: MIN_TILE_WIDTH * fontScale };
  return (
    <Row isWrapping style={styles.row}>
      {metrics.map(({ label, value, icon }) => (
        <Column key={label} accessible isCentered style={[styles.tile, tileStyle]}>
          <Row gap="xs">
            {icon && <Icon name={icon} color="tertiary" size={14} />}
            <Text variant="detail" color="tertiary" isCentered>
              {label}
            </Text>
          </Row>
          <Text variant="section" isCentered>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', alignSelf: 'stretch', flexShrink: 0 },
  tile: {
    flexGrow: 1,
    borderRadius: radius.control,
    paddingVertical: space.sm + 2,
    paddingHorizontal: 2,
  },
});
