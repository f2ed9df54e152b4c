import {View} from 'react-native';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';
import {Switch} from './Switch';

/** A labelled on/off setting; the whole row is its touch target. */
export function SwitchRow({label, detail, isOn, onChange}) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <View style={styles.text}>
        <Typography>{label}</Typography>
        {detail && (
          <Typography variant="label" tone="textSecondary">
            {detail}
          </Typography>
        )}
      </View>
      <Switch isOn={isOn} />
    </Touchable>
  );
}
