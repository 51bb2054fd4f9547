import {useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {colors, gradients} from '../theme';

const SIZE = 84;
const PETAL_PATH =
  'M40 11c3.6 2.6 5 7 5 11v5.5q-5 3.6-10 0V22c0-4 1.4-8.4 5-11z';
const PETAL_OPACITIES = [1, 0.235, 0.31, 0.385, 0.46, 0.535, 0.61, 0.685];
const PETAL_ANGLE = 360 / PETAL_OPACITIES.length;

const Logo = () => {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 80 80">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={gradients.brand[0]} />
          <Stop offset={1} stopColor={gradients.brand[2]} />
        </LinearGradient>
      </Defs>
      <Rect width={80} height={80} rx={22} fill={fill} />
      {PETAL_OPACITIES.map((opacity, index) => (
        <Path
          key={opacity}
          d={PETAL_PATH}
          fill={colors.onGradient}
          opacity={opacity}
          transform={`rotate(${index * PETAL_ANGLE} 40 40)`}
        />
      ))}
    </Svg>
  );
};

export default Logo;
