import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {shallowEqual, useSelector} from 'react-redux';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {selectPreset} from '../../../../stores/selectors';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {IconButton} from '../../../common/IconButton';
import {ListenButton} from '../../recordings/ListenButton';
import {RangeRow} from '../../recordings/RangeRow';
import {findNextStop, MIN_REGION_SECONDS, moveEdge} from '../region';
import {RegionView} from '../RegionView';
import {useSampleListen} from '../useSampleListen';
import {fitViewport} from '../viewport';
import {useRegionDrag} from './useRegionDrag';

const ZOOM_ANIMATION = {duration: 180};
// The zoom button shows this fraction of the sample, and at most this long a part.
const ZOOMED_FRACTION = 0.25;
const MAX_ZOOMED_SECONDS = 2;
// A screen reader's step, as a fraction of the visible time.
const ADJUST_FRACTION = 0.05;

// Memoized, so that a handle drag renders only the times beside them.
const RegionButtons = memo(function Buttons({
  isZoomed,
  canListen,
  isPlaying,
  hasListenTitle,
  onToggleZoom,
  onToggleListen,
}) {
  return (
    <>
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? 'Show the whole sample' : 'Zoom in'}
        tone="textActive"
        onPress={onToggleZoom}
      />
      {canListen && (
        <ListenButton
          playback={{isPlaying, toggle: onToggleListen}}
          name="the region"
          hasTitle={hasListenTitle}
        />
      )}
    </>
  );
});

/** The waveform, its region and Listen. `description` must have an analysis. */
export function RegionEditor({sample, description, hasListenTitle}) {
  const {durationSeconds, isSingleCycle} = description.analysis;
  const {region, sharedRegion, rules, setRegion, continueDrag, endDrag} =
    useRegionDrag(description.analysis);
  const wholeViewport = {start: 0, length: durationSeconds};
  const [restViewport, setRestViewport] = useState(wholeViewport);
  const viewport = useSharedValue(wholeViewport);
  const lastMovedEdge = useRef('start');
  const isZoomed = restViewport.length < durationSeconds;
  const playback = useSampleListen({
    sample,
    preset: useSelector(selectPreset),
    startSeconds: region.start,
    endSeconds: Math.max(region.end, region.start + MIN_REGION_SECONDS),
  });

  const handleDrag = useStableCallback((nextRegion, edge, isSnapped) => {
    lastMovedEdge.current = edge;
    continueDrag(nextRegion, isSnapped);
  });
  const handleRest = useStableCallback(nextViewport => {
    endDrag();
    if (!shallowEqual(nextViewport, restViewport)) {
      setRestViewport(nextViewport);
    }
  });

  const toggleListen = useStableCallback(playback.toggle);
  const toggleZoom = useStableCallback(() => {
    const placement = {
      seconds: region[lastMovedEdge.current],
      fraction: 0.5,
      length: Math.min(ZOOMED_FRACTION * durationSeconds, MAX_ZOOMED_SECONDS),
    };
    const nextViewport = isZoomed
      ? wholeViewport
      : fitViewport(placement, durationSeconds);
    viewport.set(withTiming(nextViewport, ZOOM_ANIMATION));
    setRestViewport(nextViewport);
  });

  function getEdgeProps(edge) {
    const text = `${region[edge].toFixed(restViewport.length < 1 ? 3 : 2)} s`;
    const stepSeconds = ADJUST_FRACTION * restViewport.length;
    const onAdjust = direction => {
      const seconds = findNextStop(region[edge], direction, rules, stepSeconds);
      setRegion(moveEdge(region, edge, seconds, rules));
    };
    const label = `Region ${edge}`;
    return {text, ...getAdjustableProps({label, valueText: text, onAdjust})};
  }

  return (
    <View>
      <RegionView
        description={description}
        region={sharedRegion}
        viewport={viewport}
        restViewport={restViewport}
        rules={rules}
        isPlaying={playback.isPlaying}
        onDrag={handleDrag}
        onRest={handleRest}
      />
      <RangeRow start={getEdgeProps('start')} end={getEdgeProps('end')}>
        <RegionButtons
          isZoomed={isZoomed}
          // The file of a single cycle is a click, and not the tone that is drawn.
          canListen={!isSingleCycle}
          isPlaying={playback.isPlaying}
          hasListenTitle={hasListenTitle}
          onToggleZoom={toggleZoom}
          onToggleListen={toggleListen}
        />
      </RangeRow>
    </View>
  );
}
