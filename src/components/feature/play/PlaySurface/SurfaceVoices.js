import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useScale} from '../../../../hooks/useScale';
import {useSetting} from '../../../../hooks/useSetting';
import {FingerRing} from './FingerRing';
import {PitchRows} from './PitchRows';
import {useStyles} from './style';
import {SurfaceGrains} from './SurfaceSource';
import {useRingViews} from './useRingViews';

/** The layers of the surface that follow the fingers, from the back. */
export function SurfaceVoices({tracker, grid, size, isEnabled, onActivateRow}) {
  const styles = useStyles();
  const scale = useScale();
  const isFocused = useIsFocused();
  const [mainDisplay] = useSetting('mainDisplay');
  const {rings, noteStore} = useRingViews(tracker, {grid, width: size.width});
  return (
    <>
      <PitchRows
        notes={grid.notes}
        noteStore={noteStore}
        scale={scale}
        isEnabled={isEnabled}
        onActivate={onActivateRow}
      />
      <View style={styles.outline} />
      <View aria-hidden style={styles.overlay}>
        {isFocused && mainDisplay === 'wave' && (
          <SurfaceGrains grid={grid} size={size} />
        )}
        {rings.map(({touchId, placement, isLatched}) => (
          <FingerRing
            key={touchId}
            placement={placement}
            touchId={touchId}
            noteStore={noteStore}
            scale={scale}
            isLatched={isLatched}
            height={size.height}
          />
        ))}
      </View>
    </>
  );
}
