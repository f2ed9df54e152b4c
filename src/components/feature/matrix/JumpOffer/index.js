import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {findParameter} from '../../../../constants/parameters';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {IconButton} from '../../../common/IconButton';
import {Typography} from '../../../common/Typography';
import {SourceSheet} from '../SourceSheet';
import {useStyles} from './style';

/** Offers the first slot for `destination`; calls `onAdd(source)`. */
export function JumpOffer({destination, isFull, onAdd, onDismiss}) {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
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
        onPress={() => setIsPicking(true)}
      />
      <IconButton icon={X} label="Dismiss" isPlain onPress={onDismiss} />
      {isPicking && (
        <SourceSheet
          title={`Modulate ${label} with`}
          onChange={onAdd}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
