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

function Display({title, detail, warning, children}) {
  const styles = useStyles();
  const {layout, sizes} = useTheme();
  // In a short view, only a warning says more than the modulator's chip does.
  const hasTitle = layout.height >= sizes.modulatorHeaderMinViewHeight;
  return (
    <View style={styles.display}>
      {(hasTitle || warning) && (
        <View style={styles.displayHeader}>
          {hasTitle && (
            <Typography role="heading" variant="control">
              {title}
            </Typography>
          )}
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
  const display = <Display {...displayProps} />;
  const controlCard = <Card style={styles.controls}>{controls}</Card>;
  const routeProps = {
    source,
    emptyText:
      source === AMPLITUDE_SOURCE ? 'Moves only the volume' : 'Not routed yet',
  };

  if (theme.layout.isTablet) {
    return (
      <View style={styles.tablet}>
        <View style={styles.tabletEditor}>
          {display}
          {controlCard}
        </View>
        <RouteCard {...routeProps} />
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
          <RouteStrip {...routeProps} hasAddButton={false} />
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
