import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {selectHasGrainSource, selectParams} from '../../../../stores/selectors';
import {getInjectedLevels} from './generatorShape';
import {GradientStroke} from '../../../common/GradientStroke';
import {SourceGrains} from '../GrainClouds/SourceGrains';

const CYCLE_COUNT = 4;
const AMPLITUDE_FRACTION = 0.36;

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

/** An illustration of the oscillator and the noise, as they are mixed. */
export function GeneratorPlot({size}) {
  const mix = useSelector(selectGeneratorMix, shallowEqual);
  const points = getInjectedLevels(mix, CYCLE_COUNT).map(
    (level, index, {length}) => {
      const x = (index / (length - 1)) * size.width;
      const y = (0.5 - level * AMPLITUDE_FRACTION) * size.height;
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    },
  );
  return <GradientStroke path={`M${points.join('L')}`} size={size} />;
}

/** With no sample, the grains are scattered across the picture. */
export function InjectedSource({size}) {
  const isFocused = useIsFocused();
  return (
    <View accessible role="img" aria-label="Injected source">
      <GeneratorPlot size={size} />
      {isFocused && <SourceGrains size={size} />}
    </View>
  );
}
