import {useIsFocused} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch} from 'react-redux';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {useTheme} from '../../../../hooks/useTheme';
import {paramChanged} from '../../../../stores/slices/patch';
import {createId} from '../../../../utils/createId';
import {clamp} from '../../../../utils/parameterScale';
import {getBarsPath} from '../waveformShape';
import {GradientStroke} from '../../../common/GradientStroke';
import {GrainMarkers} from '../GrainMarkers';
import {PositionOverlay} from './PositionOverlay';

function useScrubGesture(width) {
  const dispatch = useDispatch();
  const gestureId = useRef(null);
  const scrubTo = useStableCallback(({x}) => {
    const value = Number(clamp(x / width, 0, 1).toFixed(4));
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

/** Screen readers set the position with its knob, so this is only a picture. */
export function Waveform({peaks, size}) {
  const {opacity, sizes} = useTheme();
  const isFocused = useIsFocused();
  const gesture = useScrubGesture(size.width);
  const barsPath = useMemo(
    () => getBarsPath(peaks, size, sizes.waveBarPitch),
    [peaks, size, sizes.waveBarPitch],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Waveform" collapsable={false}>
        <GradientStroke
          path={barsPath}
          size={size}
          opacity={opacity.waveform}
        />
        {isFocused && (
          <>
            <PositionOverlay barsPath={barsPath} size={size} />
            <GrainMarkers size={size} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
