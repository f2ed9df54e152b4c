import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {SystemGestureExclusion} from '../../../common/SystemGestureExclusion';
import {RulerLayer, WaveformLayers} from './Layers';
import {Handle, Playhead, ScrollThumb, Shade} from './Overlays';
import {useStyles} from './style';
import {useRegionGesture} from './useRegionGesture';

/**
 * The zoomable waveform with the region's handles. `region` and `viewport` are
 * shared values. Screen readers use the Start and End values below it.
 */
export const RegionView = memo(function Region({
  description,
  region,
  viewport,
  restViewport,
  rules,
  isPlaying,
  onDrag,
  onRest,
}) {
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  const view = {viewport, width: size?.width ?? 1};
  const layerProps = {viewport, restViewport, size};
  const gesture = useRegionGesture({...view, region, rules, onDrag, onRest});
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Sample region"
        collapsable={false}
        style={styles.display}>
        <View testID="region plot" style={styles.plot} onLayout={onLayout}>
          {size && (
            <>
              <WaveformLayers description={description} {...layerProps} />
              <Shade edge="start" region={region} {...view} />
              <Shade edge="end" region={region} {...view} />
              <RulerLayer
                analysis={description.analysis}
                grid={rules.grid}
                {...layerProps}
              />
              <ScrollThumb durationSeconds={rules.durationSeconds} {...view} />
              {isPlaying && <Playhead {...view} />}
              <Handle edge="start" region={region} {...view} />
              <Handle edge="end" region={region} {...view} />
            </>
          )}
        </View>
        <SystemGestureExclusion />
      </View>
    </GestureDetector>
  );
});
