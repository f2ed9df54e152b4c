import {View} from 'react-native';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** One choice among a few `options` (`{value, label}`). */
export function SegmentedControl({label, options, value, onChange, style}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography
                variant="control"
                tone={isSelected ? 'textActive' : 'textSecondary'}
                numberOfLines={1}>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
