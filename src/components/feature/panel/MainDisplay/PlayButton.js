import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {View} from 'react-native';
import {useSetting} from '../../../../hooks/useSetting';
import {Icon} from '../../../common/Icon';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

export function PlayButton({hasTitle}) {
  const styles = useStyles();
  const [, setIsPlayViewOpen] = useSetting('isPlayViewOpen');
  return (
    <Touchable
      label="Play"
      onPress={() => setIsPlayViewOpen(true)}
      style={styles.playTarget}>
      <View style={[styles.playPill, !hasTitle && styles.roundPlayPill]}>
        <Icon glyph={Maximize2} size="iconSmall" tone="textActive" />
        {hasTitle && (
          <Typography variant="control" tone="textActive">
            Play
          </Typography>
        )}
      </View>
    </Touchable>
  );
}
