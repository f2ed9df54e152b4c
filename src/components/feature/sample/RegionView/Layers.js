import {memo, useEffect, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useServices} from '../../../../hooks/useServices';
import {useTheme} from '../../../../hooks/useTheme';
import {Typography} from '../../../common/Typography';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {addOverscan, convertSecondsToX} from '../viewport';
import {listRulerMarks} from './rulerMarks';
import {useStyles} from './style';

// Android repaints a whole Svg for any change. So these layers are drawn for
// `restViewport`, and only transformed while `viewport` follows a gesture.

const MAX_COLUMN_COUNT = 4096;
// The ruler is invisible at this stretch, before its text looks distorted.
const RULER_FADE_SCALE = 1.5;

/** Fits `children`, which show `range` in `width`, to `viewport`. */
function Layer({range, width, viewport, viewWidth, fades, style, children}) {
  const styles = useStyles();
  const transformStyle = useAnimatedStyle(() => {
    const scaleX = (range.length / viewport.get().length) * (viewWidth / width);
    const translateX = convertSecondsToX(
      range.start,
      viewport.get(),
      viewWidth,
    );
    const stretch = Math.abs(Math.log(scaleX) / Math.log(RULER_FADE_SCALE));
    return {
      opacity: fades ? Math.max(0, 1 - stretch) : 1,
      transform: [{translateX}, {scaleX}],
    };
  });
  return (
    <Animated.View style={[styles.layer, {width}, style, transformStyle]}>
      {children}
    </Animated.View>
  );
}

// A new range mounts a new layer, so its drawing and transform change together.
const getLayerKey = ({start, length}, width) => `${start} ${length} ${width}`;

/** Returns `{range, width, levels}` around `restViewport`, or null for the whole sample. */
function useDetail(restViewport, durationSeconds, viewWidth) {
  const {audioEngine} = useServices();
  const [detail, setDetail] = useState(null);
  const isZoomed = restViewport.length < durationSeconds;
  useEffect(() => {
    let isCurrent = true;
    const range = addOverscan(restViewport, durationSeconds);
    const width = (viewWidth * range.length) / restViewport.length;
    if (isZoomed) {
      audioEngine
        .getWaveform({
          startSeconds: range.start,
          endSeconds: Math.min(range.start + range.length, durationSeconds),
          columnCount: Math.min(Math.ceil(width), MAX_COLUMN_COUNT),
        })
        .then(levels => isCurrent && setDetail({range, width, levels}));
    }
    return () => {
      isCurrent = false;
    };
  }, [audioEngine, durationSeconds, isZoomed, restViewport, viewWidth]);
  return isZoomed ? detail : null;
}

/** The whole sample, under a sharper drawing of the zoomed part. */
export const WaveformLayers = memo(function Waveforms({
  description: {peaks, rmsLevels, analysis},
  restViewport,
  viewport,
  size,
}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const detail = useDetail(restViewport, analysis.durationSeconds, size.width);
  const height = size.height - 2 * sizes.rulerHeight;
  const renderLayer = (name, {range, width, levels}) => (
    <Layer
      key={`${name} ${getLayerKey(range, width)}`}
      range={range}
      width={width}
      viewport={viewport}
      viewWidth={size.width}
      style={styles.waveformLayer}>
      <WaveformPlot
        {...levels}
        durationSeconds={range.length}
        size={{width, height}}
      />
    </Layer>
  );
  return (
    <>
      {renderLayer('whole', {
        range: {start: 0, length: analysis.durationSeconds},
        width: size.width,
        levels: {peaks, rmsLevels},
      })}
      {detail && renderLayer('detail', detail)}
    </>
  );
});

/** Lines at beats or times, and a tick at each onset. */
export const RulerLayer = memo(function Ruler({
  analysis: {durationSeconds, onsets},
  grid,
  restViewport,
  viewport,
  size,
}) {
  const styles = useStyles();
  const {colors, scale, sizes} = useTheme();
  const range = addOverscan(restViewport, durationSeconds);
  const pointsPerSecond = size.width / restViewport.length;
  const width = range.length * pointsPerSecond;
  const getX = seconds => convertSecondsToX(seconds, range, width);
  const onsetPath = onsets
    .map(getX)
    .filter(x => x >= 0 && x <= width)
    .map(x => `M${x.toFixed(1)} 0v${sizes.onsetTick}`)
    .join('');
  return (
    <Layer
      key={getLayerKey(range, width)}
      fades
      range={range}
      width={width}
      viewport={viewport}
      viewWidth={size.width}>
      {listRulerMarks(range, pointsPerSecond / scale, grid).map(mark => (
        <View
          key={mark.seconds}
          style={[
            styles.mark,
            mark.isStrong && styles.strongMark,
            {left: getX(mark.seconds)},
          ]}>
          {mark.label && (
            <Typography
              variant="meter"
              tone="textSecondary"
              allowFontScaling={false}
              numberOfLines={1}>
              {mark.label}
            </Typography>
          )}
        </View>
      ))}
      <Svg width={width} height={sizes.onsetTick} style={styles.onsets}>
        <Path
          d={onsetPath}
          stroke={colors.secondaryKnob}
          strokeWidth={sizes.border}
        />
      </Svg>
    </Layer>
  );
});
