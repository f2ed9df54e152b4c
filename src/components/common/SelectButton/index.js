import {View} from 'react-native';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

const BORDER_ALPHA_HEX = '66';

/** A pill that shows the chosen `title`; `color` tints it and adds a dot. */
export function SelectButton({label, title, color, style, onPress}) {
  const styles = useStyles();
  return (
    <Touchable label={`${label}: ${title}`} style={style} onPress={onPress}>
      <View
        style={[
          styles.pill,
          color && {borderColor: `${color}${BORDER_ALPHA_HEX}`},
        ]}>
        {color && <View style={[styles.dot, {backgroundColor: color}]} />}
        <Typography
          variant="control"
          numberOfLines={1}
          style={[styles.title, color && {color}]}>
          {title}
        </Typography>
      </View>
    </Touchable>
  );
}
