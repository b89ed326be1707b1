import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { type DrawingName, DRAWINGS, type Shape } from './drawings';

const BOX = { width: 160, height: 124 };

export function Illustration({ name, width = BOX.width }: { name: DrawingName; width?: number }) {
  const { colors } = useTheme();
  const paints = {
    sun: { fill: colors.sun, stroke: colors.accent },
    paper: { fill: colors.background, stroke: colors.text },
    ink: { fill: 'none', stroke: colors.text },
    accent: { fill: 'none', stroke: colors.accent },
  };
  const shapes: Shape[] = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * BOX.height) / BOX.width}
        viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      >
        {shapes.map(([role, path]) => (
          <Path
            key={path}
            d={path}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paints[role]}
          />
        ))}
      </Svg>
    </View>
  );
}
