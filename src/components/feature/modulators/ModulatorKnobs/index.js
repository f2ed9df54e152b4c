import {View} from 'react-native';
import {useTheme} from '../../../../hooks/useTheme';
import {getSourceColor} from '../../../../utils/modulation';
import {Icon} from '../../../common/Icon';
import {RoundButton} from '../../../common/RoundButton';
import {ParameterKnob} from '../../parameters/ParameterKnob';
import {hasNarrowControls} from '../layoutRules';
import {useStyles} from './style';

function getKnobSize(theme) {
  const {layout, sizes} = theme;
  if (layout.isTablet) {
    return sizes.modulatorKnob;
  }
  const isTall = layout.isWide
    ? layout.height >= sizes.modulatorKnobMinViewHeight
    : !layout.isShort;
  return isTall && !hasNarrowControls(theme) ? sizes.knob : sizes.knobMin;
}

/**
 * A row of knobs in the colour of `source`, below an optional `toolbar`.
 * `actions` are RoundButtons' props, with an `icon`.
 */
export function ModulatorKnobs({source, paths, actions = [], toolbar}) {
  const styles = useStyles();
  const theme = useTheme();
  const size = getKnobSize(theme);
  return (
    <View style={styles.controls}>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.knobs}>
        {paths.map(path => (
          <ParameterKnob
            key={path}
            path={path}
            size={size}
            color={getSourceColor(theme.colors, source)}
            style={styles.knob}
          />
        ))}
        {actions.map(({icon, ...props}) => (
          <RoundButton
            key={props.name}
            label={`${props.name} ${props.valueText}`}
            size={size}
            style={styles.knob}
            {...props}>
            <Icon glyph={icon} size="iconSmall" />
          </RoundButton>
        ))}
      </View>
    </View>
  );
}
