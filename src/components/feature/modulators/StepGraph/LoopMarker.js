import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../../hooks/useTheme';
import {moveLoopPoint} from '../../../../utils/envelopeEdits';
import {getPositionX} from './stepGeometry';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {useStyles} from './style';

// A marker sits on its step's outer edge, and its flag points into the loop.
const MARKERS = {
  loopStart: {label: 'Loop start', edgeOffset: 0, flagDirection: 1},
  loopEnd: {label: 'Loop end', edgeOffset: 1, flagDirection: -1},
};

export function LoopMarker({geometry, envelope, point, editor}) {
  const styles = useStyles();
  const {colors, sizes, spacing} = useTheme();
  const {label, edgeOffset, flagDirection} = MARKERS[point];
  const {touchRadius, top, height} = geometry;
  const index = envelope[point];
  const left = getPositionX(geometry, index + edgeOffset) - touchRadius;
  const flagWidth = (flagDirection * sizes.loopMarker * 3) / 4;
  const moveMarker = direction =>
    editor.setLoop(moveLoopPoint(envelope, point, index + direction));
  return (
    <View
      style={[styles.marker, {left}]}
      {...getAdjustableProps({
        label,
        valueText: `Step ${index + 1}`,
        onAdjust: moveMarker,
      })}>
      <Svg width={2 * touchRadius} height={top + height}>
        <Path
          d={`M${touchRadius} 0V${top + height}`}
          stroke={colors.textActive}
          strokeWidth={sizes.border}
          strokeDasharray={[spacing.xs, spacing.xs]}
        />
        <Path
          d={`M${touchRadius} 0h${flagWidth}L${touchRadius} ${sizes.loopMarker}Z`}
          fill={colors.textActive}
        />
      </Svg>
    </View>
  );
}
