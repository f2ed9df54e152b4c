import {
  NO_LOOP,
  describeLoop,
  moveLoopPoint,
} from '../../../../utils/envelopeEdits';
import {ButtonRow} from '../../../common/ButtonRow';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';

/** Places the loop at the selected step, however far its markers are. */
export function LoopSheet({editor, onClose}) {
  const {envelope, selectedIndex: index} = editor;
  const number = index + 1;
  const createButtons = loopsByTitle =>
    Object.entries(loopsByTitle).map(([title, loop]) => ({
      title,
      onPress() {
        editor.setLoop(loop);
        onClose();
      },
    }));
  return (
    <Sheet title={describeLoop(envelope)} onClose={onClose}>
      <Typography variant="detail" tone="textSecondary">
        A loop repeats while you hold a key, and a sustain waits on one step.
        The steps after it play when you let go.
      </Typography>
      <ButtonRow
        buttons={createButtons({
          [`Start at step ${number}`]: moveLoopPoint(
            envelope,
            'loopStart',
            index,
          ),
          [`End at step ${number}`]: moveLoopPoint(envelope, 'loopEnd', index),
        })}
      />
      <ButtonRow
        buttons={createButtons({
          [`Sustain step ${number}`]: {loopStart: index, loopEnd: index},
          'Loop all': {loopStart: 0, loopEnd: envelope.steps.length - 1},
          'No loop': NO_LOOP,
        })}
      />
    </Sheet>
  );
}
