import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {useTheme} from '../../../../hooks/useTheme';
import {formatDuration} from '../../../../utils/formatTime';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {Typography} from '../../../common/Typography';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {formatSection} from '../formatSection';
import {
  SECTION_SECONDS,
  getFileSeconds,
  getLevels,
  getProgress,
  hasUnreadableEnd,
} from '../overview';
import {useHorizontalDrag} from '../useHorizontalDrag';
import {useStyles} from './style';

function Caption({overview, isComplete}) {
  const styles = useStyles();
  const length = formatDuration(getFileSeconds(overview));
  if (isComplete && hasUnreadableEnd(overview)) {
    return (
      <Typography role="alert" variant="label" tone="danger">
        {`Can't read this file past ${length}.`}
      </Typography>
    );
  }
  const percentage = Math.floor(100 * getProgress(overview));
  return (
    <View style={styles.caption}>
      <Typography variant="label" tone="textSecondary">
        {isComplete ? 'Whole file' : `Reading the file… ${percentage}%`}
      </Typography>
      {overview.sections.length > 0 && (
        <Typography variant="label" tone="textSecondary">
          {isComplete ? length : `about ${length}`}
        </Typography>
      )}
    </View>
  );
}

/** The whole file, with a frame round the chosen 60 s that a touch moves. */
export function FileOverview({overview, isComplete, startSeconds, onChange}) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const [size, onLayout] = useLayoutSize();
  const fileSeconds = Math.max(getFileSeconds(overview), SECTION_SECONDS);
  const levels = useMemo(
    () =>
      size &&
      getLevels(overview, {
        startSeconds: 0,
        durationSeconds: fileSeconds,
        width: size.width,
      }),
    [overview, fileSeconds, size],
  );

  // The frame has a minimum width, so it travels as a scroll bar's thumb does.
  const width = size?.width ?? 0;
  const frameWidth = Math.max(
    (width * SECTION_SECONDS) / fileSeconds,
    spacing.md,
  );
  const travel = Math.max(width - frameWidth, 1);
  const maxStartSeconds = fileSeconds - SECTION_SECONDS;
  const left = startSeconds && (travel * startSeconds) / maxStartSeconds;

  const moveToTouch = ({x}) =>
    onChange(((x - frameWidth / 2) / travel) * maxStartSeconds);
  const gesture = useHorizontalDrag({
    onStart: moveToTouch,
    onUpdate: moveToTouch,
    onTap: moveToTouch,
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.strip}
          onLayout={onLayout}
          {...getAdjustableProps({
            label: 'Section, by the minute',
            valueText: formatSection(startSeconds),
            onAdjust: direction =>
              onChange(startSeconds + direction * SECTION_SECONDS),
          })}>
          {levels && <WaveformPlot {...levels} size={size} />}
          <View style={[styles.shade, styles.before, {width: left}]} />
          <View
            style={[styles.shade, styles.after, {left: left + frameWidth}]}
          />
          {!isComplete && (
            <View
              style={[styles.progress, {width: width * getProgress(overview)}]}
            />
          )}
          <View style={[styles.frame, {left, width: frameWidth}]} />
        </View>
      </GestureDetector>
      <Caption overview={overview} isComplete={isComplete} />
    </View>
  );
}
