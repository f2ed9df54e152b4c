import {memo} from 'react';
import {View} from 'react-native';
import {getActivationProps} from '../../../common/activationProps';
import {Typography} from '../../../common/Typography';
import {useIsNoteSounding} from './ringNotes';
import {useStyles} from './style';

/** A row's name, and its fill while a ring plays its `note`. */
function RowLabel({noteStore, note, name, restTone}) {
  const styles = useStyles();
  const isSounding = useIsNoteSounding(noteStore, note);
  return (
    <>
      <View style={[styles.soundingFill, !isSounding && styles.hidden]} />
      <Typography
        variant="caption"
        tone={isSounding ? 'textActive' : restTone}
        style={styles.rowName}>
        {name}
      </Typography>
    </>
  );
}

const PitchRow = memo(function Row({
  note,
  scale,
  noteStore,
  isEnabled,
  onActivate,
}) {
  const styles = useStyles();
  const name = scale.formatNote(note);
  const restTone = scale.isTonic(note) ? 'text' : 'textSecondary';
  return (
    <View
      {...getActivationProps({
        label: name,
        isDisabled: !isEnabled,
        onActivate: () => onActivate(note),
      })}
      style={styles.row}>
      {scale.isTonic(note) && <View style={styles.tonicFill} />}
      <RowLabel
        noteStore={noteStore}
        note={note}
        name={name}
        restTone={restTone}
      />
    </View>
  );
});

/**
 * One row for each of `notes`, from the bottom; a screen reader can play each.
 * Rows are keyed by index, because a touch can be lost with the view that it hit.
 */
export function PitchRows({notes, ...rowProps}) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {notes.map((note, row) => (
        <PitchRow key={row} note={note} {...rowProps} />
      ))}
    </View>
  );
}
