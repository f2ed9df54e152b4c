import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {
  selectHasGrainSource,
  selectParams,
  selectPeaks,
  selectSample,
} from '../../../../stores/selectors';
import {formatSampleDetails} from './formatSample';
import {MeasuredView} from '../../../common/MeasuredView';
import {Typography} from '../../../common/Typography';
import {InjectedSource} from '../InjectedSource';
import {Waveform} from '../Waveform';
import {NoSourceHint} from './NoSourceHint';
import {useStyles} from './style';

function selectInjectedName(state) {
  const {oscToGrain, noiseToGrain} = selectParams(state);
  if (oscToGrain > 0 && noiseToGrain > 0) {
    return 'Oscillator and noise';
  }
  return oscToGrain > 0 ? 'Oscillator' : 'Noise';
}

function Footer({sample}) {
  const styles = useStyles();
  const injectedName = useSelector(selectInjectedName);
  return (
    <View style={styles.footer}>
      <Typography variant="label" numberOfLines={1} style={styles.sourceName}>
        {sample ? sample.fileName : injectedName}
      </Typography>
      <Typography variant="label" tone="textSecondary">
        {sample ? formatSampleDetails(sample) : 'Injected into the grains'}
      </Typography>
    </View>
  );
}

function SampleView({size}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const peaks = useSelector(selectPeaks);
  return peaks ? (
    <Waveform peaks={peaks} size={size} />
  ) : (
    <ActivityIndicator
      aria-label="Loading sample"
      color={colors.accent}
      style={styles.hint}
    />
  );
}

/** The Wave view: what the grains read. */
export function SourceView({hasFooter}) {
  const sample = useSelector(selectSample);
  const hasGrainSource = useSelector(selectHasGrainSource);
  const SourcePicture = sample ? SampleView : InjectedSource;
  const Picture = hasGrainSource ? SourcePicture : NoSourceHint;
  return (
    <>
      <MeasuredView>{size => <Picture size={size} />}</MeasuredView>
      {hasFooter && hasGrainSource && <Footer sample={sample} />}
    </>
  );
}
