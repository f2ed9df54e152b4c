import {View} from 'react-native';
import {useSingleCall} from '../../../hooks/useSingleCall';
import {Sheet} from '../Sheet';
import {useRevealedRef} from '../Sheet/useReveal';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

function Option({option, isSelected, isInGrid, onPress}) {
  const styles = useStyles();
  const revealedRef = useRevealedRef();
  return (
    <Touchable
      role="radio"
      label={option.label}
      aria-checked={isSelected}
      style={isInGrid && styles.gridCell}
      onPress={onPress}>
      <View
        ref={isSelected ? revealedRef : undefined}
        style={[
          styles.option,
          isInGrid && styles.gridOption,
          isSelected && styles.selectedOption,
        ]}>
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
 * and closes. A group of short labels may set `isGrid` for equal columns.
 * `children` go above the groups.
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
          <View style={group.isGrid ? styles.grid : styles.options}>
            {group.options.map(option => (
              <Option
                key={option.value}
                option={option}
                isSelected={option.value === value}
                isInGrid={group.isGrid}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
