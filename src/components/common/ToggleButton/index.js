import {View} from 'react-native';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** A pill that is on or off, such as Hold or Sync. */
export function ToggleButton({title, label = title, isOn, onChange, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      {...props}>
      <View style={[styles.pill, isOn && styles.pillOn]}>
        <Typography
          variant="control"
          tone={isOn ? 'textActive' : 'textSecondary'}
          numberOfLines={1}>
          {title}
        </Typography>
      </View>
    </Touchable>
  );
}
