import { StyleSheet, View } from 'react-native';

import { type ColorName, getFillColor, radius, useTheme } from '@/theme';

import { type IconName, ICONS } from './icons';

type IconProps = {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isHeavy?: boolean;
};

export function Icon({ name, color = 'text', size = 20, isFilled, isHeavy }: IconProps) {
  const tint = useTheme().colors[color];
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph
        color={tint}
        fill={isFilled ? tint : 'none'}
        size={size}
        strokeWidth={isHeavy ? 3.2 : 1.9}
      />
    </View>
  );
}

const TILE_SIZES = { small: 36, medium: 52 };

type IconTileProps = { name: IconName; color?: ColorName; size?: keyof typeof TILE_SIZES };

/** An icon on its colour's fill. */
export function IconTile({ name, color = 'indigo', size = 'small' }: IconTileProps) {
  const backgroundColor = getFillColor(useTheme().colors[color]);
  const width = TILE_SIZES[size];
  const borderRadius = size === 'small' ? radius.pill : radius.control;
  return (
    <View style={[styles.tile, { backgroundColor, borderRadius, width, height: width }]}>
      <Icon name={name} color={color} size={width / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
