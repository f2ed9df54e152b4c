import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {Button} from '../../common/Button';
import {IconButton} from '../../common/IconButton';

// An outlined square reads as a checkbox.
const FilledSquare = props => <Square {...props} fill={props.color} />;

/** `playback` comes from useListen. `name` completes the button's label. */
export function ListenButton({playback, name, hasTitle = false}) {
  const {isPlaying, toggle} = playback;
  const props = {
    icon: isPlaying ? FilledSquare : Play,
    label: `${isPlaying ? 'Stop listening' : 'Listen'} to ${name}`,
    onPress: toggle,
  };
  return hasTitle ? (
    <Button title={isPlaying ? 'Stop' : 'Listen'} {...props} />
  ) : (
    <IconButton tone={isPlaying ? 'accent' : 'textActive'} {...props} />
  );
}
