import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {View} from 'react-native';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {IconButton} from '../IconButton';
import {useStyles} from './style';

// Memoized, so that a new value renders only `children`.
const StepButton = memo(IconButton);

/** Steps an integer `value`, which `children` show. `name` starts its buttons' labels. */
export function Stepper({name, value, min, max, onChange, children}) {
  const styles = useStyles();
  const decrement = useStableCallback(() => onChange(value - 1));
  const increment = useStableCallback(() => onChange(value + 1));
  return (
    <View style={styles.stepper}>
      <StepButton
        icon={Minus}
        label={`${name} down`}
        isDisabled={value <= min}
        onPress={decrement}
      />
      {children}
      <StepButton
        icon={Plus}
        label={`${name} up`}
        isDisabled={value >= max}
        onPress={increment}
      />
    </View>
  );
}
