import {View} from 'react-native';
import {Button} from '../Button';
import {useStyles} from './style';

/** A sheet's closing actions; `buttons` holds each Button's props. */
export function ButtonRow({buttons}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.title} isLarge style={styles.button} {...button} />
      ))}
    </View>
  );
}
