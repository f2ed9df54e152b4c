import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

const BORDER_ALPHA_HEX = '66';

/** A pill that shows the chosen `title`, after an `icon`; `color` tints it and adds a dot. */
export function SelectButton({
  label,
  title,
  icon,
  color,
  hasChevron = false,
  style,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable label={`${label}: ${title}`} style={style} onPress={onPress}>
      <View
        style={[
          styles.pill,
          hasChevron && styles.pillWithChevron,
          color && {borderColor: `${color}${BORDER_ALPHA_HEX}`},
        ]}>
        {color && <View style={[styles.dot, {backgroundColor: color}]} />}
        {icon && <Icon glyph={icon} size="iconSmall" tone="textActive" />}
        <Typography
          variant="control"
          numberOfLines={1}
          style={[styles.title, color && {color}]}>
          {title}
        </Typography>
        {hasChevron && (
          <Icon glyph={ChevronDown} size="iconSmall" tone="textSecondary" />
        )}
      </View>
    </Touchable>
  );
}
