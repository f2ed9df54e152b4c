import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useTheme} from '../../../../hooks/useTheme';
import {Card} from '../../../common/Card';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {isPageScrolled, isSideBySide} from '../layoutRules';
import {RouteCard} from '../RouteCard';
import {RouteStrip} from '../RouteStrip';
import {useStyles} from './style';

const AMPLITUDE_SOURCE = 'env1';

function Display({source, title, detail, warning, children}) {
  const styles = useStyles();
  const {layout, sizes} = useTheme();
  // Only the amplitude envelope's header says more than its chip does.
  const hasHeader =
    source === AMPLITUDE_SOURCE ||
    layout.height >= sizes.modulatorHeaderMinViewHeight;
  return (
    <View style={styles.display}>
      {hasHeader && (
        <View style={styles.displayHeader}>
          <Typography role="heading" variant="control">
            {title}
          </Typography>
          <Typography
            variant="label"
            tone={warning ? 'textActive' : 'textSecondary'}
            numberOfLines={2}
            style={styles.detail}>
            {warning ?? detail}
          </Typography>
        </View>
      )}
      {children}
    </View>
  );
}

/** Arranges one modulator's graph (`children`), controls and destinations. */
export function ModulatorLayout({source, controls, ...displayProps}) {
  const styles = useStyles();
  const theme = useTheme();
  const display = <Display source={source} {...displayProps} />;
  const controlCard = <Card style={styles.controls}>{controls}</Card>;
  const routeProps = {
    source,
    emptyText:
      source === AMPLITUDE_SOURCE ? 'Moves only the volume' : 'Not routed yet',
  };

  if (theme.layout.isTablet) {
    return (
      <View style={styles.tablet}>
        {display}
        <View style={styles.tabletControls}>
          {controlCard}
          <RouteCard {...routeProps} />
        </View>
      </View>
    );
  }
  if (isSideBySide(theme)) {
    return (
      <View style={styles.sideBySide}>
        {display}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sidebar}
          contentContainerStyle={styles.sidebarContent}>
          {controlCard}
          <RouteStrip {...routeProps} />
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      {display}
      <View>
        {controlCard}
        <RouteStrip {...routeProps} />
      </View>
      {isPageScrolled(theme) && (
        <View style={styles.scrollHint}>
          <Icon glyph={ChevronsDown} tone="textSecondary" />
        </View>
      )}
    </ScrollView>
  );
}
