import {useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {useTheme} from '../../../../hooks/useTheme';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {CurvePlot} from '../../../common/CurvePlot';
import {useStyles} from './style';

/** The whole envelope in small, as the scroll bar of a StepGraph. */
export function StepOverview({envelope, geometry, onScroll}) {
  const styles = useStyles();
  const {colors, sizes, spacing} = useTheme();
  const {steps, loopStart, loopEnd} = envelope;
  const {viewportWidth, stepWidth, scrollX, firstIndex, lastIndex} = geometry;
  const size = {
    width: viewportWidth,
    height: Math.min(
      sizes.overviewHeight,
      geometry.overviewHeight - spacing.xs,
    ),
  };
  const overviewStepWidth = viewportWidth / steps.length;
  const zoom = stepWidth / overviewStepWidth;
  const points = [{level: 0}, ...steps].map(({level}, index) => [
    index * overviewStepWidth,
    spacing.xs + (1 - level) * (size.height - 2 * spacing.xs),
  ]);

  const scrollToTouch = useStableCallback(({x}) =>
    onScroll((x - sizes.graphInset) * zoom - viewportWidth / 2),
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('overview drag')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(scrollToTouch)
        .onUpdate(scrollToTouch),
    [scrollToTouch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.target, {height: geometry.overviewHeight}]}
        {...getAdjustableProps({
          label: 'Visible steps',
          valueText: `${firstIndex + 1} to ${lastIndex + 1} of ${steps.length}`,
          onAdjust: direction => onScroll(scrollX + direction * viewportWidth),
        })}>
        <View style={[styles.strip, size]}>
          {loopStart !== null && (
            <View
              style={[
                styles.loop,
                {
                  left: loopStart * overviewStepWidth,
                  width: (loopEnd + 1 - loopStart) * overviewStepWidth,
                },
              ]}
            />
          )}
          <CurvePlot
            size={size}
            points={points}
            color={colors.modulation.envelope}
            lineWidth={sizes.border}
          />
          <View
            style={[
              styles.viewport,
              {left: scrollX / zoom, width: viewportWidth / zoom},
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
