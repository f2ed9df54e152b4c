import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStore} from 'react-redux';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';
import {useMultiTouchGesture} from '../../../../hooks/useMultiTouchGesture';
import {useScale} from '../../../../hooks/useScale';
import {useServices} from '../../../../hooks/useServices';
import {useSetting} from '../../../../hooks/useSetting';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {useTheme} from '../../../../hooks/useTheme';
import {selectParam} from '../../../../stores/selectors';
import {SystemGestureExclusion} from '../../../common/SystemGestureExclusion';
import {tapBriefly} from '../../keyboard/tapBriefly';
import {useCanPlay} from '../../keyboard/useCanPlay';
import {createSurfaceTracker} from './createSurfaceTracker';
import {createPitchGrid} from './pitchGrid';
import {useStyles} from './style';
import {SurfaceBackdrop} from './SurfaceSource';
import {SurfaceVoices} from './SurfaceVoices';

function useSurfaceTracker({grid, width, isFocused}) {
  const {audioEngine} = useServices();
  const {layout, sizes, spacing} = useTheme();
  const [isGlideOn] = useSetting('isGlideOn');
  const getLayout = useStableCallback(() => ({
    grid,
    width,
    isGlideOn,
    grabRadius: sizes.ring / 2 + spacing.xxs,
    tapSlop: spacing.sm,
    rubTravel: sizes.rubTravel,
  }));
  const tracker = useMemo(
    () => createSurfaceTracker({audioEngine, getLayout}),
    [audioEngine, getLayout],
  );
  useEngineStatusListener(tracker.handleStatus);
  // A ring ends with its tab, its view and its orientation, even under Hold.
  useEffect(() => tracker.removeAllRings, [isFocused, layout.width, tracker]);
  // The row under a finger may be gone.
  useEffect(() => tracker.cancelAllPointers, [grid.notes.length, tracker]);
  return tracker;
}

/** Each finger is a voice: across is its position in the region, and up is its pitch. */
export function PlaySurface({size}) {
  const styles = useStyles();
  const store = useStore();
  const {minPitchRow: minRowHeight} = useTheme().sizes;
  const scale = useScale();
  const [lowestOctave] = useSetting('lowestOctave');
  const canPlay = useCanPlay();
  const isFocused = useIsFocused();
  const {width, height} = size;
  const grid = useMemo(
    () => createPitchGrid({scale, lowestOctave, height, minRowHeight}),
    [height, lowestOctave, minRowHeight, scale],
  );
  const tracker = useSurfaceTracker({grid, width, isFocused});
  const gesture = useMultiTouchGesture({
    testId: 'play surface',
    tracker,
    isEnabled: canPlay && isFocused,
  });
  const activateRow = useStableCallback(note =>
    tapBriefly(tracker, {
      x: selectParam(store.getState(), 'position') * width,
      y: grid.getY(grid.getRowOfNote(note)),
    }),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Play surface"
        collapsable={false}
        style={[styles.surface, !canPlay && styles.disabled]}>
        <SurfaceBackdrop size={size} />
        <SurfaceVoices
          tracker={tracker}
          grid={grid}
          size={size}
          isEnabled={canPlay}
          onActivateRow={activateRow}
        />
        <SystemGestureExclusion />
      </View>
    </GestureDetector>
  );
}
