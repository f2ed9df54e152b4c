import {memo} from 'react';
import {View} from 'react-native';
import {useScale} from '../../../../hooks/useScale';
import {formatNoteName} from '../../../../utils/noteName';
import {getActivationProps} from '../../../common/activationProps';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const toPercent = fraction => `${fraction * 100}%`;

/** Names each key for screen readers, and marks the notes of the scale. */
export const KeyTargets = memo(function Targets({
  keyboard,
  lowestNote,
  isEnabled,
  onActivate,
}) {
  const styles = useStyles();
  const scale = useScale();
  return keyboard.keys.map(key => {
    const note = lowestNote + key.index;
    const name = formatNoteName(note);
    const frame = {
      left: toPercent(key.left),
      width: toPercent(key.width),
      height: toPercent(key.height),
    };
    return (
      <View
        key={key.index}
        {...getActivationProps({
          label: name,
          isDisabled: !isEnabled,
          onActivate: () => onActivate(key),
        })}
        style={[styles.target, key.isBlack && styles.blackTarget, frame]}>
        {note % 12 === 0 && (
          <Typography variant="caption" tone="whiteKeyLabel" numberOfLines={1}>
            {name}
          </Typography>
        )}
        <View
          testID={scale.hasNote(note) ? `${name} scale mark` : undefined}
          style={[
            styles.markSlot,
            scale.hasNote(note) && styles.mark,
            scale.isTonic(note) && styles.tonicMark,
          ]}
        />
      </View>
    );
  });
});
