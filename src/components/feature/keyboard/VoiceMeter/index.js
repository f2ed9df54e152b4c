import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectAudioState} from '../../../../stores/selectors';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {LevelMeter} from './LevelMeter';
import {useStyles} from './style';
import {useVoices} from './useVoices';
import {VoiceDots} from './VoiceDots';
import {VoiceList} from './VoiceList';

const AUDIO_STATE_TEXT = {
  starting: 'Starting…',
  interrupted: 'Interrupted',
  failed: 'No audio',
};

/** Voices, grain counter and output level; a tap lists the grains per voice. */
export function VoiceMeter({isListBelow = false}) {
  const styles = useStyles();
  const voices = useVoices();
  const audioState = useSelector(selectAudioState);
  const [isListOpen, setIsListOpen] = useState(false);
  const grainCount = voices.reduce((sum, voice) => sum + voice.grainCount, 0);
  const text =
    AUDIO_STATE_TEXT[audioState] ??
    `${grainCount} ${grainCount === 1 ? 'grain' : 'grains'}`;
  return (
    <View style={styles.area}>
      <Touchable
        label={`Voices: ${voices.length}, ${text}`}
        aria-expanded={isListOpen}
        onPress={() => setIsListOpen(!isListOpen)}
        style={styles.meter}>
        <View style={styles.readout}>
          <VoiceDots voices={voices} />
          <Typography
            variant="meter"
            tone={audioState === 'failed' ? 'danger' : 'textSecondary'}
            numberOfLines={1}
            style={styles.counter}>
            {text}
          </Typography>
        </View>
        <LevelMeter />
      </Touchable>
      {isListOpen && <VoiceList voices={voices} isBelow={isListBelow} />}
    </View>
  );
}
