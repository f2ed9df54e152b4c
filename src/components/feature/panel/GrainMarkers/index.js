import {useRef} from 'react';
import {View} from 'react-native';
import {useAnimatedProps, useSharedValue} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';
import {useServices} from '../../../../hooks/useServices';
import {useTheme} from '../../../../hooks/useTheme';
import {getGrainPaths} from '../waveformShape';
import {AnimatedPath} from '../../../common/AnimatedPath';
import {styles} from './style';

const TIER_COUNT = 3;
const EMPTY_PATH = 'M0 0';

// Drawn in this order; `diameter` is in points at a UI scale of 100%.
const LAYERS = [
  {tier: 2, diameter: 14, opacity: 0.16, tone: 'textActive'},
  {tier: 0, diameter: 2.5, opacity: 0.5, tone: 'textActive'},
  {tier: 1, diameter: 4, opacity: 0.8, tone: 'text'},
  {tier: 2, diameter: 6, opacity: 1, tone: 'text'},
];

function MarkerLayer({paths, layer: {tier, diameter, opacity, tone}}) {
  const {colors, scale} = useTheme();
  const pathProps = useAnimatedProps(() => ({
    d: paths.get()[tier] || EMPTY_PATH,
  }));
  return (
    <AnimatedPath
      animatedProps={pathProps}
      stroke={colors[tone]}
      strokeOpacity={opacity}
      strokeWidth={diameter * scale}
      strokeLinecap="round"
    />
  );
}

/** Polls the engine's grains for as long as it is mounted. */
export function GrainMarkers({size}) {
  const {audioEngine} = useServices();
  const paths = useSharedValue([]);
  const hasMarkers = useRef(false);
  useEngineStatusListener(() => {
    const grains = audioEngine.getGrains();
    if (grains.length > 0 || hasMarkers.current) {
      hasMarkers.current = grains.length > 0;
      paths.set(getGrainPaths(grains, size, TIER_COUNT));
    }
  });
  return (
    <View testID="grain markers" style={styles.layer}>
      <Svg width={size.width} height={size.height}>
        {LAYERS.map(layer => (
          <MarkerLayer key={layer.diameter} paths={paths} layer={layer} />
        ))}
      </Svg>
    </View>
  );
}
