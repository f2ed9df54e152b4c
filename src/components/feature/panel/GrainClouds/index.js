import {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  makeMutable,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {LIMITS} from '../../../../constants/limits';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';
import {useFrameScheduler} from '../../../../hooks/useFrameScheduler';
import {useServices} from '../../../../hooks/useServices';
import {useTheme} from '../../../../hooks/useTheme';
import {AnimatedPath} from '../../../common/AnimatedPath';
import {CLOUD_UNITS, createCloud, EMPTY_PATH} from './cloudShape';
import {createGrainHistory} from './createGrainHistory';
import {styles} from './style';

// Android repaints a whole Svg in software on the UI thread. Together these
// keep the area repainted in one frame under a tenth of the view.
const CLOUD_AREA_FRACTION = 1 / 36;
const MAX_REPAINTS_PER_FRAME = 3;
// Once a frame has drawn this many streaks, the other clouds wait their turn.
const FRAME_STREAK_BUDGET = 60;

const VIEW_BOX = `0 0 ${CLOUD_UNITS} ${CLOUD_UNITS}`;
const TABLET_HEAD_SCALE = 1.25;

const createCloudState = () => ({
  paths: makeMutable([]),
  // Null hides the cloud.
  transform: makeMutable(null),
});

function StreakLayer({paths, colorIndex, color}) {
  const pathProps = useAnimatedProps(() => ({
    d: paths.get()[colorIndex] ?? EMPTY_PATH,
  }));
  return <AnimatedPath animatedProps={pathProps} fill={color} />;
}

const Cloud = memo(function VoiceCloud({paths, transform, side}) {
  const {colors, opacity} = useTheme();
  const visibleOpacity = opacity.grains;
  const placementStyle = useAnimatedStyle(() => ({
    opacity: transform.get() ? visibleOpacity : 0,
    transform: transform.get() ?? [],
  }));
  // The transform scales about the centre of this frame.
  const frame = {left: -side / 2, top: -side / 2, width: side, height: side};
  return (
    <Animated.View style={[styles.cloud, frame, placementStyle]}>
      <Svg width={side} height={side} viewBox={VIEW_BOX}>
        {colors.grains.map((color, colorIndex) => (
          <StreakLayer
            key={color}
            paths={paths}
            colorIndex={colorIndex}
            color={color}
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

function getCloudMetrics({layout, sizes}, streakSizes) {
  return {
    ...streakSizes,
    side: Math.floor(
      Math.sqrt(layout.width * layout.height * CLOUD_AREA_FRACTION),
    ),
    headRadius: sizes.grainHead * (layout.isTablet ? TABLET_HEAD_SCALE : 1),
  };
}

/**
 * Polls the engine's grains while mounted, and draws each voice's as streaks
 * over its parent. `createProjection(status)` places them (see createCloud) and
 * `streakCount` is a cloud's density. `streakSizes` are in points: `minLength`,
 * `scatterHeight` to each side of a pitch, and `octaveHeight`.
 */
export function GrainClouds({createProjection, streakCount, streakSizes}) {
  const {audioEngine} = useServices();
  const metrics = getCloudMetrics(useTheme(), streakSizes);
  const [clouds] = useState(() =>
    Array.from({length: LIMITS.voiceCount}, createCloudState),
  );
  const [addPoll] = useState(() => createGrainHistory(streakCount));
  const nextIndex = useRef(0);
  const shownCount = useRef(0);
  const latestPoll = useRef(null);

  const scheduleDrawing = useFrameScheduler(() => {
    const {status, groups} = latestPoll.current;
    const count = Math.min(groups.length, clouds.length);
    const projection = createProjection(status);
    const repaintCount = Math.min(count, MAX_REPAINTS_PER_FRAME);
    let drawnStreakCount = 0;
    for (
      let step = 0;
      step < repaintCount && drawnStreakCount < FRAME_STREAK_BUDGET;
      step++
    ) {
      const index = nextIndex.current % count;
      const cloud = createCloud(groups[index], projection, metrics);
      clouds[index].paths.set(cloud.paths);
      clouds[index].transform.set(cloud.transform);
      drawnStreakCount += groups[index].length;
      nextIndex.current = index + 1;
    }
    clouds
      .slice(count, shownCount.current)
      .forEach(({transform}) => transform.set(null));
    shownCount.current = count;
  });
  useEngineStatusListener(status => {
    const groups = addPoll(audioEngine.getGrains());
    latestPoll.current = {status, groups};
    if (groups.length > 0 || shownCount.current > 0) {
      scheduleDrawing();
    }
  });

  return (
    <View testID="grain markers" style={styles.layer}>
      {clouds.map((cloud, index) => (
        <Cloud key={index} side={metrics.side} {...cloud} />
      ))}
    </View>
  );
}
