import {useIsFocused} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch} from 'react-redux';
import {useRegion} from '../../../../hooks/useRegion';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {paramChanged} from '../../../../stores/slices/patch';
import {createId} from '../../../../utils/createId';
import {clamp} from '../../../../utils/parameterScale';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {SourceGrains} from '../GrainClouds/SourceGrains';
import {PositionOverlay} from './PositionOverlay';
import {useStyles} from './style';

// A thinner shade would show only its edge, as a stray border of the display.
const MIN_SHADE_SHARE = 0.015;

function useScrubGesture(width, region) {
  const dispatch = useDispatch();
  const gestureId = useRef(null);
  const scrubTo = useStableCallback(({x}) => {
    const position = (x / width - region.start) / region.length;
    const value = Number(clamp(position, 0, 1).toFixed(4));
    dispatch(
      paramChanged({path: 'position', value, gestureId: gestureId.current}),
    );
  });
  const startScrub = useStableCallback(event => {
    gestureId.current = createId();
    scrubTo(event);
  });
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('waveform scrub')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(startScrub)
        .onUpdate(scrubTo),
    [scrubTo, startScrub],
  );
}

/** Dims the parts of the sample that are outside the region. */
function RegionShades({region: {start, length}}) {
  const styles = useStyles();
  const shares = {before: start, after: 1 - start - length};
  return Object.entries(shares)
    .filter(([, share]) => share >= MIN_SHADE_SHARE)
    .map(([side, share]) => (
      <View
        key={side}
        testID={`${side} region`}
        style={[styles.shade, styles[side], {width: `${100 * share}%`}]}
      />
    ));
}

/** Screen readers set the position with its knob, so this is only a picture. */
export function Waveform({levels, size}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const region = useRegion();
  const gesture = useScrubGesture(size.width, region);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Waveform" collapsable={false}>
        <View style={styles.dimPlot}>
          <WaveformPlot {...levels} size={size} />
        </View>
        <RegionShades region={region} />
        {isFocused && (
          <>
            <PositionOverlay levels={levels} region={region} size={size} />
            <SourceGrains size={size} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
