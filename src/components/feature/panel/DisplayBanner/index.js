import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cpu from 'lucide-react-native/icons/cpu';
import Info from 'lucide-react-native/icons/info';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useSetting} from '../../../../hooks/useSetting';
import {
  selectAudioState,
  selectFileImport,
  selectHasSoundSource,
} from '../../../../stores/selectors';
import {startAudio} from '../../../../stores/thunks/instance';
import {dismissSampleImport} from '../../../../stores/thunks/sample';
import {isLoadHigh} from '../../../../utils/audioLoad';
import {Button} from '../../../common/Button';
import {IconButton} from '../../../common/IconButton';
import {InjectButton, NO_SOURCE_HINT} from '../MainDisplay/NoSourceHint';
import {Banner} from './Banner';
import {useStyles} from './style';

const AUDIO_PROBLEMS = {
  failed: {
    icon: VolumeX,
    title: "Can't start audio",
    detail: 'Check the output device, or close other audio apps.',
    isError: true,
    action: 'Retry',
  },
  interrupted: {
    icon: CirclePause,
    title: 'Audio interrupted',
    detail: 'A call or another app took the output.',
    action: 'Resume',
  },
};

function AudioBanner({problem: {action, ...content}}) {
  const dispatch = useDispatch();
  return (
    <Banner {...content}>
      <Button
        title={action}
        variant="primary"
        onPress={() => dispatch(startAudio())}
      />
    </Banner>
  );
}

function ImportBanner({fileImport: {status, file, message, detail}}) {
  const dispatch = useDispatch();
  const dismiss = () => dispatch(dismissSampleImport());
  return status === 'decoding' ? (
    <Banner title="Reading sample…" detail={file.name}>
      <Button title="Cancel" onPress={dismiss} />
    </Banner>
  ) : (
    <Banner isError icon={CircleAlert} title={message} detail={detail}>
      <IconButton isPlain icon={X} label="Dismiss" onPress={dismiss} />
    </Banner>
  );
}

function LowCpuBanner({isWaveShown, onShowEnvelopes}) {
  const detail = isWaveShown
    ? 'The Env or LFO view eases the load.'
    : 'Fewer or shorter grains ease the load.';
  return (
    <Banner icon={Cpu} title="Low CPU" detail={detail}>
      {isWaveShown && <Button title="Show Env" onPress={onShowEnvelopes} />}
    </Banner>
  );
}

function MostUrgentBanner({needsHint, isWaveShown, onShowEnvelopes}) {
  const fileImport = useSelector(selectFileImport);
  const audioProblem = AUDIO_PROBLEMS[useSelector(selectAudioState)];
  const isOverloaded = useEngineStatusValue(({load}, wasHigh) =>
    isLoadHigh(load, wasHigh),
  );

  if (['decoding', 'failed'].includes(fileImport.status)) {
    return <ImportBanner fileImport={fileImport} />;
  }
  if (audioProblem) {
    return <AudioBanner problem={audioProblem} />;
  }
  if (isOverloaded) {
    return (
      <LowCpuBanner
        isWaveShown={isWaveShown}
        onShowEnvelopes={onShowEnvelopes}
      />
    );
  }
  return (
    needsHint && (
      <Banner icon={Info} title={NO_SOURCE_HINT}>
        <InjectButton title="Inject" label="Inject oscillator" />
      </Banner>
    )
  );
}

/**
 * One message at a time, over the bottom of a picture. With `hasOwnHint`, the
 * parent shows the no-source hint in its picture's place, above the message.
 */
export function DisplayBanner({hasOwnHint = false}) {
  const styles = useStyles();
  const hasSoundSource = useSelector(selectHasSoundSource);
  const [mainDisplay, setMainDisplay] = useSetting('mainDisplay');
  const isOverPicture = hasSoundSource || !hasOwnHint;
  return (
    <View style={[styles.dock, isOverPicture && styles.overlay]}>
      <MostUrgentBanner
        needsHint={!hasSoundSource && !hasOwnHint}
        isWaveShown={mainDisplay === 'wave'}
        onShowEnvelopes={() => setMainDisplay('env')}
      />
    </View>
  );
}
