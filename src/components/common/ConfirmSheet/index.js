import {ButtonRow} from '../ButtonRow';
import {Sheet} from '../Sheet';
import {Typography} from '../Typography';

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  const variant = isDestructive ? 'danger' : 'primary';
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography tone="textSecondary">{message}</Typography>
      <ButtonRow
        buttons={[
          {title: 'Cancel', onPress: onClose},
          {title: confirmTitle, variant, onPress: onConfirm},
        ]}
      />
    </Sheet>
  );
}
