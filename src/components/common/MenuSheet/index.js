import {View} from 'react-native';
import {Icon} from '../Icon';
import {Sheet} from '../Sheet';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

/**
 * A sheet of `actions` (`{title, icon, onPress, detail?, isDestructive?}`), which closes
 * before the chosen one runs. `children` go above them.
 */
export function MenuSheet({title, actions, onClose, children}) {
  const styles = useStyles();
  const runAction = action => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View style={styles.menu}>
        {actions.map((action, index) => (
          <Touchable
            key={action.title}
            label={action.title}
            accessibilityHint={action.detail}
            onPress={() => runAction(action)}
            style={[styles.action, index > 0 && styles.followingAction]}>
            <Icon
              glyph={action.icon}
              tone={action.isDestructive ? 'danger' : 'textActive'}
            />
            <View style={styles.title}>
              <Typography tone={action.isDestructive ? 'danger' : 'text'}>
                {action.title}
              </Typography>
              {action.detail && (
                <Typography variant="label" tone="textSecondary">
                  {action.detail}
                </Typography>
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
