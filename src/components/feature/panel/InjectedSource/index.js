import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {selectHasGrainSource, selectParams} from '../../../../stores/selectors';
import {getInjectedLevels} from '../waveformShape';
import {GradientStroke} from '../../../common/GradientStroke';
import {GrainMarkers} from '../GrainMarkers';

const CYCLE_COUNT = 4;
const AMPLITUDE_SHARE = 0.36;

/** The amounts that feed the grains or, when none does, the direct levels. */
export function selectGeneratorMix(state) {
  const params = selectParams(state);
  const {oscShape, pulseWidth, noiseColor} = params;
  const isInjected = selectHasGrainSource(state);
  return {
    oscShape,
    pulseWidth,
    noiseColor,
    oscAmount: isInjected ? params.oscToGrain : params.oscLevel,
    noiseAmount: isInjected ? params.noiseToGrain : params.noiseLevel,
  };
}

/** With no sample, a grain's marker crosses the picture during its life. */
export function InjectedSource({size}) {
  const isFocused = useIsFocused();
  const params = useSelector(selectGeneratorMix, shallowEqual);
  const points = getInjectedLevels(params, CYCLE_COUNT).map(
    (level, index, {length}) => {
      const x = (index / (length - 1)) * size.width;
      const y = (0.5 - level * AMPLITUDE_SHARE) * size.height;
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    },
  );
  return (
    <View accessible role="img" aria-label="Injected source">
      <GradientStroke path={`M${points.join('L')}`} size={size} />
      {isFocused && <GrainMarkers size={size} />}
    </View>
  );
}
