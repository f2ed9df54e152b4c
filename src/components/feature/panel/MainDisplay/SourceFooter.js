import Trash2 from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasGrainSource, selectSample} from '../../../../stores/selectors';
import {sampleRemoved} from '../../../../stores/slices/patch';
import {IconButton} from '../../../common/IconButton';
import {Typography} from '../../../common/Typography';
import {selectGeneratorMix} from '../InjectedSource';
import {formatSampleDetails, formatSampleLength} from './formatSample';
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
      <Typography variant="label" tone="textSecondary">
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
  const dispatch = useDispatch();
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
      {sample && (
        <IconButton
          icon={Trash2}
          label="Remove sample"
          tone="textSecondary"
          onPress={() => dispatch(sampleRemoved())}
        />
      )}
    </View>
  );
}
