import {useMemo} from 'react';
import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {
  selectHasSoundSource,
  selectPeaks,
  selectSample,
  selectSampleDescription,
} from '../../../../stores/selectors';
import {MeasuredView} from '../../../common/MeasuredView';
import {InjectedSource} from '../InjectedSource';
import {Waveform} from '../Waveform';
import {NoSourceHint} from './NoSourceHint';
import {SourceFooter} from './SourceFooter';
import {useStyles} from './style';

function SampleView({size}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const peaks = useSelector(selectPeaks);
  const description = useSelector(selectSampleDescription);
  const levels = useMemo(
    () => ({
      peaks,
      rmsLevels: description?.rmsLevels,
      durationSeconds: description?.analysis?.durationSeconds,
    }),
    [description, peaks],
  );
  return peaks ? (
    <Waveform levels={levels} size={size} />
  ) : (
    <ActivityIndicator
      aria-label="Loading sample"
      color={colors.accent}
      style={styles.hint}
    />
  );
}

/** The Wave view: what the grains read. */
export function SourceView({isShort, isWide}) {
  const hasSample = useSelector(state => selectSample(state) !== null);
  const hasSoundSource = useSelector(selectHasSoundSource);
  const SourcePicture = hasSample ? SampleView : InjectedSource;
  const Picture = hasSoundSource ? SourcePicture : NoSourceHint;
  return (
    <>
      <MeasuredView>{size => <Picture size={size} />}</MeasuredView>
      {hasSoundSource && <SourceFooter isOverlay={isShort} isWide={isWide} />}
    </>
  );
}
