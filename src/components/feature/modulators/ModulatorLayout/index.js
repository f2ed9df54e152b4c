import {ScrollView, View} from 'react-native';
import {useTheme} from '../../../../hooks/useTheme';
import {getSourceColor} from '../../../../utils/modulation';
import {Card} from '../../../common/Card';
import {Typography} from '../../../common/Typography';
import {ParameterKnob} from '../../parameters/ParameterKnob';
import {RouteCard} from '../RouteCard';
import {RouteStrip} from '../RouteStrip';
import {useStyles} from './style';

function Display({title, detail, warning, children}) {
  const styles = useStyles();
  return (
    <View style={styles.display}>
      <View style={styles.displayHeader}>
        <Typography role="heading" variant="control">
          {title}
        </Typography>
        <Typography
          variant="label"
          tone={warning ? 'textActive' : 'textSecondary'}
          numberOfLines={1}
          style={styles.detail}>
          {warning ?? detail}
        </Typography>
      </View>
      {children}
    </View>
  );
}

function Controls({source, toolbar, knobPaths}) {
  const styles = useStyles();
  const {colors, layout, sizes} = useTheme();
  const knobSize = layout.isShort ? sizes.knobMin : sizes.knob;
  return (
    <Card style={styles.controls}>
      <View style={styles.toolbar}>{toolbar}</View>
      <View style={styles.knobs}>
        {knobPaths.map(path => (
          <ParameterKnob
            key={path}
            path={path}
            size={layout.isTablet ? sizes.modulatorKnob : knobSize}
            color={getSourceColor(colors, source)}
            style={styles.knob}
          />
        ))}
      </View>
    </Card>
  );
}

/** Arranges one modulator's graph (`children`), controls and destinations. */
export function ModulatorLayout({source, toolbar, knobPaths, ...displayProps}) {
  const styles = useStyles();
  const {layout} = useTheme();
  const display = <Display {...displayProps} />;
  const controls = (
    <Controls source={source} toolbar={toolbar} knobPaths={knobPaths} />
  );
  const routeProps = {
    source,
    emptyText: source === 'env1' ? 'Moves only the volume' : 'Not routed yet',
  };

  if (layout.isTablet) {
    return (
      <View style={styles.tablet}>
        {display}
        <View style={styles.tabletControls}>
          {controls}
          <RouteCard {...routeProps} />
        </View>
      </View>
    );
  }
  const isSideBySide = layout.isWide && layout.isLandscape;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, isSideBySide && styles.sideBySide]}>
      {display}
      <View style={isSideBySide && styles.sidebar}>
        {controls}
        <RouteStrip {...routeProps} />
      </View>
    </ScrollView>
  );
}
