import {View} from 'react-native';
import {useSingleCall} from '../../../hooks/useSingleCall';
import {Sheet} from '../Sheet';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

function Option({option, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={option.label}
      aria-checked={isSelected}
      onPress={onPress}>
      <View style={[styles.option, isSelected && styles.selectedOption]}>
        {option.color && (
          <View style={[styles.dot, {backgroundColor: option.color}]} />
        )}
        <Typography variant="control" tone={isSelected ? 'textActive' : 'text'}>
          {option.label}
        </Typography>
      </View>
    </Touchable>
  );
}

/**
 * Picks one value from `groups` (`{title?, options: [{value, label, color?}]}`)
 * and closes. `children` go above the groups.
 */
export function OptionSheet({
  title,
  groups,
  value,
  onChange,
  onClose,
  children,
}) {
  const styles = useStyles();
  const selectOption = useSingleCall(option => {
    onChange(option.value);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {groups.map(group => (
        <View
          key={group.title ?? title}
          role="radiogroup"
          aria-label={group.title ?? title}>
          {group.title && (
            <Typography variant="label" tone="textSecondary">
              {group.title}
            </Typography>
          )}
          <View style={styles.options}>
            {group.options.map(option => (
              <Option
                key={option.value}
                option={option}
                isSelected={option.value === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
