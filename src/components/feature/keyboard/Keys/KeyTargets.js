import {View} from 'react-native';
import {KEYS} from './keyboardLayout';
import {formatNoteName} from '../../../../utils/noteName';
import {getActivationProps} from '../../../common/activationProps';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const ACTIVATION_VELOCITY = 100;
const ACTIVATION_MS = 800;

const toPercent = fraction => `${fraction * 100}%`;

/** Names each key for screen readers, whose activation plays a short note. */
export function KeyTargets({lowestNote, tracker, isEnabled}) {
  const styles = useStyles();

  function playNote(note) {
    const touchId = Symbol('activation');
    tracker.startTouch(touchId, note, ACTIVATION_VELOCITY);
    setTimeout(() => tracker.endTouch(touchId), ACTIVATION_MS);
  }

  return KEYS.map(({index, isBlack, left, width, height}) => {
    const note = lowestNote + index;
    const name = formatNoteName(note);
    const frame = {
      left: toPercent(left),
      width: toPercent(width),
      height: toPercent(height),
    };
    return (
      <View
        key={index}
        {...getActivationProps({
          label: name,
          isDisabled: !isEnabled,
          onActivate: () => playNote(note),
        })}
        style={[styles.target, isBlack && styles.blackTarget, frame]}>
        {note % 12 === 0 && (
          <Typography variant="caption" tone="whiteKeyLabel" numberOfLines={1}>
            {name}
          </Typography>
        )}
      </View>
    );
  });
}
