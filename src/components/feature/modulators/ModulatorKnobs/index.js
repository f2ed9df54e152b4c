import {View} from 'react-native';
import {useTheme} from '../../../../hooks/useTheme';
import {getSourceColor} from '../../../../utils/modulation';
import {ParameterKnob} from '../../parameters/ParameterKnob';
import {hasNarrowControls} from '../layoutRules';
import {useStyles} from './style';

function getKnobSize(theme) {
  const {layout, sizes} = theme;
  if (layout.isTablet) {
    return sizes.modulatorKnob;
  }
  const hasRoom = layout.isWide
    ? layout.height >= sizes.modulatorKnobMinViewHeight
    : !layout.isShort;
  return hasRoom && !hasNarrowControls(theme) ? sizes.knob : sizes.knobMin;
}

/** A row of knobs in the colour of `source`, below an optional `toolbar`. */
export function ModulatorKnobs({source, paths, toolbar}) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.controls}>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.knobs}>
        {paths.map(path => (
          <ParameterKnob
            key={path}
            path={path}
            size={getKnobSize(theme)}
            color={getSourceColor(theme.colors, source)}
            style={styles.knob}
          />
        ))}
      </View>
    </View>
  );
}
