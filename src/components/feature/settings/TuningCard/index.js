import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {PICKER_FAILURE} from '../../../../constants/messages';
import {ENGINE_SETTINGS} from '../../../../constants/parameters';
import {useSetting} from '../../../../hooks/useSetting';
import {selectTuningTable} from '../../../../stores/selectors';
import {tuningTableChanged} from '../../../../stores/slices/tuning';
import {pickTuningTable} from '../../../../stores/thunks/tuning';
import {getErrorText} from '../../../../utils/UserError';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {Typography} from '../../../common/Typography';
import {SettingNote} from '../SettingNote';
import {SettingSlider} from '../SettingSlider';
import {TuningGraph} from '../TuningGraph';
import {useStyles} from './style';

const NO_TABLE_NAME = 'Equal temperament';

const COMMON_REFERENCES = [415, 432, 440, 442, 444].map(value => ({
  value,
  label: `${value}`,
}));

function ReferencePitch() {
  const [aRefHz, setARefHz] = useSetting('aRefHz');
  return (
    <>
      <SettingSlider
        definition={ENGINE_SETTINGS.aRefHz}
        name="Global tuning of A"
        value={aRefHz}
        origin={ENGINE_SETTINGS.aRefHz.default}
        onChange={setARefHz}
      />
      <SegmentedControl
        label="Common tunings of A, in hertz"
        options={COMMON_REFERENCES}
        value={aRefHz}
        onChange={setARefHz}
      />
    </>
  );
}

export function TuningCard() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const table = useSelector(selectTuningTable);
  const [failure, setFailure] = useState(null);
  const tableName = table?.name ?? NO_TABLE_NAME;

  const loadTable = () => {
    setFailure(null);
    dispatch(pickTuningTable()).catch(error =>
      setFailure(getErrorText(error, PICKER_FAILURE)),
    );
  };
  const clearTable = () => {
    setFailure(null);
    dispatch(tuningTableChanged(null));
  };

  return (
    <Card
      title="Tuning"
      icon={Music}
      accessory={
        <Button
          title="Load table"
          label="Load tuning table"
          icon={FolderOpen}
          onPress={loadTable}
        />
      }>
      {failure && (
        <SettingNote
          icon={CircleAlert}
          title={failure.message}
          detail={`${failure.detail} ${tableName} is still playing.`}
          isError
        />
      )}
      <View style={styles.table}>
        <View style={styles.tableText}>
          <Typography numberOfLines={2}>{tableName}</Typography>
          <Typography variant="label" tone="textSecondary">
            {table
              ? 'Tuning table'
              : 'Load a .tun file, or a Scala .scl with its .kbm'}
          </Typography>
        </View>
        {table && (
          <Button
            title="Clear"
            label="Clear tuning table"
            onPress={clearTable}
          />
        )}
      </View>
      {table && <TuningGraph centsPerNote={table.centsPerNote} />}
      <ReferencePitch />
    </Card>
  );
}
