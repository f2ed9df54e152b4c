import {View} from 'react-native';
import {getRadioProps} from '../radioProps';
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
            {...getRadioProps(option, value, onChange)}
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
