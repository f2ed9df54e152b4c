import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {IconButton} from '../IconButton';
import {useStyles} from './style';

/** Steps an integer `value`, which `children` show. `name` starts its buttons' labels. */
export function Stepper({name, value, min, max, onChange, children}) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`${name} down`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        icon={Plus}
        label={`${name} up`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
