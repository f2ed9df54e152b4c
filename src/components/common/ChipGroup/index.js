import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {getRadioProps} from '../radioProps';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';
import {useRevealedChip} from './useRevealedChip';

/**
 * One choice among `options` (`{value, label, color?}`). The chips fill the
 * row, and scroll when they do not fit. `isDense` fits more short labels.
 */
export function ChipGroup({label, options, value, onChange, isDense = false}) {
  const styles = useStyles();
  const {scrollerProps, getChipProps} = useRevealedChip(value);
  return (
    <ScrollView
      {...scrollerProps}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isDense && styles.denseScroller]}
      contentContainerStyle={[styles.row, isDense && styles.denseRow]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <View
            key={option.value}
            {...getChipProps(option.value)}
            style={styles.cell}>
            <Touchable
              {...getRadioProps(option, value, onChange)}
              style={isDense && styles.denseTarget}>
              <View
                style={[
                  styles.chip,
                  isDense && styles.denseChip,
                  isSelected && styles.selectedChip,
                  isSelected && option.color && {backgroundColor: option.color},
                ]}>
                <Typography
                  variant={isDense ? 'smallValue' : 'control'}
                  tone={isSelected ? 'textOnAccent' : 'textSecondary'}
                  numberOfLines={1}>
                  {option.label}
                </Typography>
              </View>
            </Touchable>
          </View>
        );
      })}
    </ScrollView>
  );
}
