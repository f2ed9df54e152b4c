import {View} from 'react-native';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {formatValue} from '../../../../utils/formatValue';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {ValueSheet} from '../../../common/ValueSheet';
import {ValueSlider} from '../../../common/ValueSlider';
import {useStyles} from './style';

/**
 * A labelled slider for `definition`, whose value can also be typed. Other
 * props go to ValueSlider.
 */
export function SettingSlider({
  definition,
  name = definition.label,
  value,
  onChange,
  onComplete = onChange,
  ...sliderProps
}) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const {label, min, max} = definition;
  const valueText = formatValue(definition, value);
  return (
    <View>
      <View style={styles.header}>
        <Typography style={styles.name}>{name}</Typography>
        <Touchable
          label={`Type ${label}`}
          onPress={() =>
            openSheet(ValueSheet, {definition, value, onChange: onComplete})
          }>
          <View style={styles.value}>
            <Typography variant="value" tone="textActive">
              {valueText}
            </Typography>
          </View>
        </Touchable>
      </View>
      <ValueSlider
        label={label}
        value={value}
        valueText={valueText}
        min={min}
        max={max}
        onChange={onChange}
        onComplete={onComplete}
        {...sliderProps}
      />
    </View>
  );
}
