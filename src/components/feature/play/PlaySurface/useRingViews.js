import {useEffect, useRef, useState} from 'react';
import {makeMutable} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import {useFrameScheduler} from '../../../../hooks/useFrameScheduler';
import {getRingPoint} from './createSurfaceTracker';

/** Keeps the shared `placement` of a ring that is already among `views`. */
function updateView(ring, views, layout) {
  const {touchId, pressure} = ring;
  const value = {...getRingPoint(ring, layout), pressure};
  const placement =
    views.find(view => view.touchId === touchId)?.placement ??
    makeMutable(value);
  placement.set(value);
  const note = Math.round(ring.note);
  return {touchId, placement, note, isLatched: ring.pointerId === null};
}

function areViewsEqual(views, otherViews) {
  return (
    views.length === otherViews.length &&
    views.every((view, index) => shallowEqual(view, otherViews[index]))
  );
}

/**
 * Returns a view of each of the tracker's rings, updated at most once a frame.
 * A movement sets its shared `placement`; only a new `note` or `isLatched` renders.
 */
export function useRingViews(tracker, {grid, width}) {
  const [views, setViews] = useState([]);
  const latestViews = useRef(views);

  const scheduleUpdate = useFrameScheduler(() => {
    const nextViews = tracker
      .getRings()
      .map(ring => updateView(ring, latestViews.current, {grid, width}));
    if (!areViewsEqual(nextViews, latestViews.current)) {
      latestViews.current = nextViews;
      setViews(nextViews);
    }
  });
  useEffect(() => {
    tracker.setListener(scheduleUpdate);
    return () => tracker.setListener(null);
  }, [scheduleUpdate, tracker]);
  useEffect(scheduleUpdate, [grid, scheduleUpdate, width]);

  return views;
}
