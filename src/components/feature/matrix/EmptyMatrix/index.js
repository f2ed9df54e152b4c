import Waypoints from 'lucide-react-native/icons/waypoints';
import {ScrollView} from 'react-native-gesture-handler';
import {Button} from '../../../common/Button';
import {EmptyState} from '../../../common/EmptyState';
import {styles} from './style';

const SUGGESTIONS = [
  {title: 'Drift through the sample', source: 'lfo1', destination: 'position'},
  {title: 'Scatter in stereo', source: 'sh', destination: 'pan'},
  {title: 'Press for density', source: 'pressure', destination: 'grainRate'},
];

/** Calls `onAdd(source, destination)` for a suggested first slot. */
export function EmptyMatrix({onAdd}) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={Waypoints}
        title="No modulation yet"
        detail="Add a slot, long-press a knob, or try an idea.">
        {SUGGESTIONS.map(({title, source, destination}) => (
          <Button
            key={title}
            title={title}
            onPress={() => onAdd(source, destination)}
          />
        ))}
      </EmptyState>
    </ScrollView>
  );
}
