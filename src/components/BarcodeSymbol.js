import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { fitSymbol, rotateSize } from '../domain/symbolLayout';

/** Draws an encoded `symbol` as large as `bounds` allows. Without `label`, it is decorative. */
export function BarcodeSymbol({ symbol, bounds, isRotated = false, label }) {
  const { colors } = useTheme();
  const moduleCounts = isRotated ? rotateSize(symbol) : symbol;
  const { width, height } = fitSymbol(moduleCounts, bounds, PixelRatio.get());
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={{ width, height, backgroundColor: colors.white }} {...accessibilityProps}>
      {/* Svg truncates a numeric size to whole points, which would blur the modules. */}
      <Svg width="100%" height="100%" viewBox={`0 0 ${moduleCounts.width} ${moduleCounts.height}`}>
        <Path
          d={symbol.path}
          fill={colors.black}
          transform={isRotated ? `matrix(0 1 -1 0 ${symbol.height} 0)` : undefined}
        />
      </Svg>
    </View>
  );
}
