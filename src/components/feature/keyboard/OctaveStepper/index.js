import {VIEW_SETTINGS} from '../../../../constants/viewSettings';
import {useSetting} from '../../../../hooks/useSetting';
import {useTheme} from '../../../../hooks/useTheme';
import {Stepper} from '../../../common/Stepper';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

// In scaled points. A narrower view has the note names on its keys only.
const OCTAVE_NAME_MIN_WIDTH = 356;

/** Shifts the keys and the Play view's rows; `noteName` is their lowest pitch class. */
export function OctaveStepper({noteName = 'C'}) {
  const styles = useStyles();
  const {layout, scale} = useTheme();
  const [octave, setOctave] = useSetting('lowestOctave');
  const {min, max} = VIEW_SETTINGS.lowestOctave;
  return (
    <Stepper
      name="Octave"
      value={octave}
      min={min}
      max={max}
      onChange={setOctave}>
      {layout.width >= OCTAVE_NAME_MIN_WIDTH * scale && (
        <Typography variant="value" style={styles.name}>
          {`${noteName}${octave}`}
        </Typography>
      )}
    </Stepper>
  );
}
