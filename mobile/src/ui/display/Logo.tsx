import { lightPalette, mark } from '@hourwell/theme';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const { accent, onAccent } = lightPalette.colors;

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Hourwell">
      <Svg width={size} height={size} viewBox={`0 0 ${mark.grid} ${mark.grid}`}>
        <Rect width={mark.grid} height={mark.grid} rx={18} fill={accent} />
        <Path d={mark.water} fill={onAccent} />
        <Path
          d={`${mark.dial} ${mark.hands}`}
          fill="none"
          stroke={onAccent}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
