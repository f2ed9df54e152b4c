import {View} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';
import {Typography} from '../Typography';
import {useStyles} from './style';

export function ScreenHeader({title, children}) {
  const styles = useStyles();
  const {layout} = useTheme();
  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        variant={layout.isCompact ? 'heading' : 'title'}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Typography>
      {children}
    </View>
  );
}
