import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import {
  NO_LOOP,
  formatLoop,
  moveLoopPoint,
} from '../../../../utils/envelopeEdits';
import {MenuSheet} from '../../../common/MenuSheet';
import {Typography} from '../../../common/Typography';
import {formatReleaseRule} from '../releaseRule';

/** Sets the loop at the selected step, however far its markers are. */
export function LoopSheet({editor, onClose}) {
  const {envelope, selectedIndex: index} = editor;
  const number = index + 1;
  const createAction = (title, icon, loop) => ({
    title,
    icon,
    detail: formatReleaseRule({...envelope, ...loop}),
    onPress: () => editor.setLoop(loop),
  });
  const actions = [
    createAction(`Sustain step ${number}`, Pause, {
      loopStart: index,
      loopEnd: index,
    }),
    createAction(
      `Start at step ${number}`,
      ArrowLeftToLine,
      moveLoopPoint(envelope, 'loopStart', index),
    ),
    createAction(
      `End at step ${number}`,
      ArrowRightToLine,
      moveLoopPoint(envelope, 'loopEnd', index),
    ),
    createAction('Loop all', Repeat, {
      loopStart: 0,
      loopEnd: envelope.steps.length - 1,
    }),
    createAction('No loop', MoveRight, NO_LOOP),
  ];
  return (
    <MenuSheet title={formatLoop(envelope)} actions={actions} onClose={onClose}>
      <Typography variant="detail" tone="textSecondary">
        A loop repeats while you hold a key, and a sustain waits on one step.
      </Typography>
    </MenuSheet>
  );
}
