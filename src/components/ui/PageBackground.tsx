import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {pageGradient} from '../../theme';

const PageBackground = () => {
  const pageId = useId();
  const edgeId = useId();
  const pageFill = `url(#${pageId})`;
  const edgeFill = `url(#${edgeId})`;
  const {stops, edgeColor} = pageGradient;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={pageId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(({offset, color}) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient
            id={edgeId}
            cx={1.1}
            cy={0.4}
            fx={1.1}
            fy={0.4}
            r={0.38}>
            <Stop offset={0} stopColor={edgeColor} stopOpacity={0.7} />
            <Stop offset={1} stopColor={edgeColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={pageFill} />
        <Rect width={1} height={1} fill={edgeFill} />
      </Svg>
    </View>
  );
};

export default memo(PageBackground);
