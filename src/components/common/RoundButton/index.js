import {View} from 'react-native';
import {ControlCaption} from '../ControlCaption';
import {Touchable} from '../Touchable';
import {useStyles} from './style';

const DIAMETER_FRACTION = 0.76;

/** A button with a Knob's footprint and caption; `children` are its face. */
export function RoundButton({
  name,
  valueText,
  size,
  isOn = false,
  isDense,
  onPress,
  onCaptionPress = onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const diameter = Math.round(size * DIAMETER_FRACTION);
  return (
    <View style={style}>
      <Touchable
        onPress={onPress}
        style={[styles.target, {height: size}]}
        {...props}>
        <View
          style={[
            styles.face,
            isOn && styles.faceOn,
            {width: diameter, height: diameter},
          ]}>
          {children}
        </View>
      </Touchable>
      <View aria-hidden>
        <ControlCaption
          name={name}
          valueText={valueText}
          isDense={isDense}
          isDisabled={props.isDisabled}
          onPress={onCaptionPress}
        />
      </View>
    </View>
  );
}
