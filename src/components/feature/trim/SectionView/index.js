import VolumeX from 'lucide-react-native/icons/volume-x';
import {useEffect, useMemo, useRef} from 'react';
import {AccessibilityInfo, ActivityIndicator, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {useTheme} from '../../../../hooks/useTheme';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {formatSection} from '../formatSection';
import {
  SECTION_SECONDS,
  getLevels,
  isMeasuredAt,
  isSilentAt,
} from '../overview';
import {useHorizontalDrag} from '../useHorizontalDrag';
import {useStyles} from './style';

const SILENCE_MESSAGE = 'This section is silent';

function SilenceNote() {
  const styles = useStyles();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(SILENCE_MESSAGE),
    [],
  );
  return (
    <View style={styles.note}>
      <Icon glyph={VolumeX} size="iconSmall" tone="textActive" />
      <Typography variant="control">{SILENCE_MESSAGE}</Typography>
    </View>
  );
}

function Playhead({originSeconds, width}) {
  const styles = useStyles();
  const status = useEngineStatus();
  const positionStyle = useAnimatedStyle(() => {
    const seconds = status.value.auditionSeconds - originSeconds;
    const translateX = Math.max(0, (seconds / SECTION_SECONDS) * width);
    return {transform: [{translateX}]};
  });
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

/** The chosen 60 s. A drag slides the file under it. */
export function SectionView({overview, startSeconds, onChange, playback}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [size, onLayout] = useLayoutSize();
  const levels = useMemo(
    () =>
      size &&
      getLevels(overview, {
        startSeconds,
        durationSeconds: SECTION_SECONDS,
        width: size.width,
      }),
    [overview, startSeconds, size],
  );

  const dragStartSeconds = useRef(0);
  const gesture = useHorizontalDrag({
    onStart() {
      dragStartSeconds.current = startSeconds;
    },
    onUpdate: ({translationX}) =>
      onChange(
        dragStartSeconds.current -
          (translationX / size.width) * SECTION_SECONDS,
      ),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.display}
        {...getAdjustableProps({
          label: 'Section, by the second',
          valueText: formatSection(startSeconds),
          onAdjust: direction => onChange(startSeconds + direction),
        })}>
        <View style={styles.layer} onLayout={onLayout}>
          {levels && <WaveformPlot {...levels} size={size} />}
          {size && playback.isPlaying && (
            <Playhead
              originSeconds={playback.originSeconds}
              width={size.width}
            />
          )}
        </View>
        {!isMeasuredAt(overview, startSeconds) && (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )}
        {isSilentAt(overview, startSeconds) && <SilenceNote />}
      </View>
    </GestureDetector>
  );
}
