import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectHasGrainSource, selectSample} from '../../../../stores/selectors';
import {Typography} from '../../../common/Typography';
import {BrowseButton} from '../../sample/BrowseButton';
import {
  formatSampleDetails,
  formatSampleLength,
} from '../../sample/formatSample';
import {SampleChip} from '../../sample/SampleChip';
import {selectGeneratorMix} from '../InjectedSource';
import {useStyles} from './style';

function selectGeneratorName(state) {
  const {oscAmount, noiseAmount} = selectGeneratorMix(state);
  if (oscAmount > 0 && noiseAmount > 0) {
    return 'Oscillator and noise';
  }
  return oscAmount > 0 ? 'Oscillator' : 'Noise';
}

function SourceLabel({name, detail}) {
  const styles = useStyles();
  return (
    <View style={styles.sourceLabel}>
      <Typography
        variant="label"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.sourceName}>
        {name}
      </Typography>
      <Typography
        variant="label"
        tone="textSecondary"
        style={styles.sourceDetail}>
        {detail}
      </Typography>
    </View>
  );
}

function GeneratorLabel() {
  const isInjected = useSelector(selectHasGrainSource);
  return (
    <SourceLabel
      name={useSelector(selectGeneratorName)}
      detail={isInjected ? 'Injected into the grains' : 'Without grains'}
    />
  );
}

/** With `isOverlay`, for a short display, only its button shows, over the picture. */
export function SourceFooter({isOverlay, isWide}) {
  const styles = useStyles();
  const sample = useSelector(selectSample);
  const formatDetail = isWide ? formatSampleDetails : formatSampleLength;
  const label = sample ? (
    <SourceLabel name={sample.fileName} detail={formatDetail(sample)} />
  ) : (
    <GeneratorLabel />
  );
  return (
    <View style={[styles.footer, isOverlay && styles.footerOverlay]}>
      {!isOverlay && label}
      {sample ? (
        <SampleChip style={styles.footerButton} />
      ) : (
        <BrowseButton
          title={isWide ? 'Browse sounds' : undefined}
          style={styles.footerButton}
        />
      )}
    </View>
  );
}
