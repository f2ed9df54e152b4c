import Cpu from 'lucide-react-native/icons/cpu';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useIsAppActive} from '../../../../hooks/useIsAppActive';
import {useServices} from '../../../../hooks/useServices';
import {HIGH_LOAD} from '../../../../utils/audioLoad';
import {Card} from '../../../common/Card';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

// Slow enough to read the numbers.
const REFRESH_INTERVAL_MS = 400;

function Meter({name, load}) {
  const styles = useStyles();
  const percent = Math.round(100 * load);
  const isHigh = load > HIGH_LOAD;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${name} CPU load`}
      aria-valuetext={`${percent}%`}
      style={styles.meter}>
      <Typography variant="detail" tone="textSecondary" style={styles.name}>
        {name}
      </Typography>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            isHigh && styles.highFill,
            {width: `${Math.min(100, percent)}%`},
          ]}
        />
      </View>
      <Typography
        variant="value"
        tone={isHigh ? 'danger' : 'text'}
        style={styles.value}>
        {percent}%
      </Typography>
    </View>
  );
}

export function CpuCard() {
  const {audioEngine} = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState(() => audioEngine.getStatus());
  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    const timer = setInterval(
      () => setStatus(audioEngine.getStatus()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [audioEngine, isAppActive, isFocused]);
  return (
    <Card title="CPU" icon={Cpu}>
      <Meter name="Average" load={status.load} />
      <Meter name="Peak" load={status.peakLoad} />
    </Card>
  );
}
