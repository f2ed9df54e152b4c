import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GradientFill} from '../../components/common/GradientFill';
import {Icon} from '../../components/common/Icon';
import {Touchable} from '../../components/common/Touchable';
import {Typography} from '../../components/common/Typography';
import {useTheme} from '../../hooks/useTheme';
import {TABS} from '../config/tabs';
import {useStyles} from './style';

function Tab({name, icon, isSelected, onPress}) {
  const styles = useStyles();
  const {layout} = useTheme();
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.iconCircle}>
        {isSelected && <GradientFill />}
        <Icon
          glyph={icon}
          tone={isSelected ? 'textOnAccent' : 'textSecondary'}
        />
      </View>
      {layout.hasTabLabels && (
        <Typography
          variant={layout.isWide ? 'control' : 'caption'}
          tone={isSelected ? 'textActive' : 'textSecondary'}
          numberOfLines={1}>
          {name}
        </Typography>
      )}
    </Touchable>
  );
}

export function TabBar({selectedIndex, onSelect}) {
  const styles = useStyles();
  const {layout} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={
        layout.hasTabRail
          ? styles.rail
          : [styles.bar, {paddingBottom: insets.bottom}]
      }>
      {TABS.map(({name, icon}, index) => (
        <Tab
          key={name}
          name={name}
          icon={icon}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
