import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {findParameter} from '../../../../constants/parameters';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {IconButton} from '../../../common/IconButton';
import {Typography} from '../../../common/Typography';
import {SourceSheet} from '../SourceSheet';
import {useStyles} from './style';

/** Offers the first slot for `destination`; calls `onAdd(source)`. */
export function JumpOffer({destination, isFull, onAdd, onDismiss}) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const {label} = findParameter(destination);
  return (
    <Card isHighlighted style={styles.card}>
      <Typography role="alert" variant="detail" style={styles.message}>
        Nothing modulates {label} yet.
      </Typography>
      <Button
        title="Modulate"
        label={`Modulate ${label}`}
        icon={Plus}
        variant="primary"
        isDisabled={isFull}
        onPress={() =>
          openSheet(SourceSheet, {
            title: `Modulate ${label} with`,
            onChange: onAdd,
          })
        }
      />
      <IconButton icon={X} label="Dismiss" isPlain onPress={onDismiss} />
    </Card>
  );
}
