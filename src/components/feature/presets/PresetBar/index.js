import Redo2 from 'lucide-react-native/icons/redo-2';
import Save from 'lucide-react-native/icons/save';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsAppActive} from '../../../../hooks/useIsAppActive';
import {useTheme} from '../../../../hooks/useTheme';
import {selectCanRedo, selectCanUndo} from '../../../../stores/selectors';
import {editRedone} from '../../../../stores/slices/history';
import {refreshUserBank} from '../../../../stores/thunks/presets/listing';
import {undoLastChange} from '../../../../stores/thunks/presets/loading';
import {savePreset} from '../../../../stores/thunks/presets/saving';
import {Button} from '../../../common/Button';
import {IconButton} from '../../../common/IconButton';
import {Typography} from '../../../common/Typography';
import {PresetSelector} from '../PresetSelector';
import {useStyles} from './style';

/** A plug-in instance may have changed the bank while the app was away. */
function useRefreshOnForeground() {
  const dispatch = useDispatch();
  const isActive = useIsAppActive();
  const wasActive = useRef(isActive);
  useEffect(() => {
    if (isActive && !wasActive.current) {
      dispatch(refreshUserBank());
    }
    wasActive.current = isActive;
  }, [dispatch, isActive]);
}

function SaveButton() {
  const dispatch = useDispatch();
  const {layout, sizes} = useTheme();
  const handlePress = () => dispatch(savePreset());
  return layout.width < sizes.narrowBarWidth ? (
    <IconButton icon={Save} label="Save" tone="accent" onPress={handlePress} />
  ) : (
    <Button title="Save" variant="primary" onPress={handlePress} />
  );
}

export function PresetBar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {layout} = useTheme();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  useRefreshOnForeground();
  return (
    <View style={styles.bar}>
      {layout.isTablet && (
        <Typography variant="title" numberOfLines={1} style={styles.wordmark}>
          Sirocco
        </Typography>
      )}
      <PresetSelector />
      <View style={styles.actions}>
        <IconButton
          icon={Undo2}
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => dispatch(undoLastChange())}
        />
        <IconButton
          icon={Redo2}
          label="Redo"
          isDisabled={!canRedo}
          onPress={() => dispatch(editRedone())}
        />
        <SaveButton />
      </View>
    </View>
  );
}
