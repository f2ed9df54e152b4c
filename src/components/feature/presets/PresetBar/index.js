import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectCanRedo, selectCanUndo} from '../../../../stores/selectors';
import {editRedone, editUndone} from '../../../../stores/slices/history';
import {IconButton} from '../../../common/IconButton';
import {useStyles} from './style';

export function PresetBar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={Undo2}
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => dispatch(editRedone())}
      />
    </View>
  );
}
