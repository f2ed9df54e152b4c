import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useParameter} from '../../../../hooks/useParameter';
import {
  selectDetectedRootValue,
  selectParams,
} from '../../../../stores/selectors';
import {paramsChanged} from '../../../../stores/slices/patch';
import {
  formatNoteName,
  formatOctave,
  getOctaveNote,
} from '../../../../utils/noteName';
import {clampToRange} from '../../../../utils/parameterScale';
import {hasValues} from '../../../../utils/suggestedSettings';
import {Button} from '../../../common/Button';
import {OptionSheet} from '../../../common/OptionSheet';
import {SelectButton} from '../../../common/SelectButton';
import {Stepper} from '../../../common/Stepper';
import {Typography} from '../../../common/Typography';
import {SettingRow} from '../SettingRow';
import {useStyles} from './style';

const NOTES_PER_OCTAVE = 12;

const getOctave = note => Number(formatOctave(note));

const selectDetectedRoot = state => ({
  rootNote: selectDetectedRootValue(state, 'rootNote'),
  rootCents: selectDetectedRootValue(state, 'rootCents'),
});

function listNoteOptions(octave, maxNote) {
  return Array.from(
    {length: NOTES_PER_OCTAVE},
    (_, index) => getOctaveNote(octave) + index,
  )
    .filter(note => note <= maxNote)
    .map(note => ({value: note, label: formatNoteName(note)}));
}

function DetectedRootButton({onDone}) {
  const dispatch = useDispatch();
  const values = useSelector(selectDetectedRoot, shallowEqual);
  const isSet = useSelector(state => hasValues(selectParams(state), values));
  if (values.rootNote === undefined) {
    return null;
  }
  return (
    <Button
      icon={Sparkles}
      title={`Reset to ${formatNoteName(values.rootNote)}`}
      isDisabled={isSet}
      onPress={() => {
        dispatch(paramsChanged({values}));
        onDone();
      }}
    />
  );
}

function RootSheet({onClose}) {
  const styles = useStyles();
  const {definition, value, setValue} = useParameter('rootNote');
  const octave = getOctave(value);
  const setOctave = nextOctave =>
    setValue(
      clampToRange(
        definition,
        value + NOTES_PER_OCTAVE * (nextOctave - octave),
      ),
    );
  return (
    <OptionSheet
      title={definition.label}
      groups={[
        {isGrid: true, options: listNoteOptions(octave, definition.max)},
      ]}
      value={value}
      onChange={setValue}
      onClose={onClose}>
      <View style={styles.rootTools}>
        <Stepper
          name="Root octave"
          value={octave}
          min={getOctave(definition.min)}
          max={getOctave(definition.max)}
          onChange={setOctave}>
          <Typography variant="value" aria-live="polite" style={styles.octave}>
            {`Octave ${octave}`}
          </Typography>
        </Stepper>
        <DetectedRootButton onDone={onClose} />
      </View>
    </OptionSheet>
  );
}

export function RootRow() {
  const openSheet = useOpenSheet();
  const noteName = formatNoteName(useParameter('rootNote').value);
  const isRetuned = useParameter('retune').value === 1;
  const detail = isRetuned
    ? 'Retune puts every key in tune'
    : `${noteName} plays the original pitch`;
  return (
    <SettingRow title="Root" detail={detail}>
      <SelectButton
        hasChevron
        label="Root"
        title={noteName}
        onPress={() => openSheet(RootSheet)}
      />
    </SettingRow>
  );
}
