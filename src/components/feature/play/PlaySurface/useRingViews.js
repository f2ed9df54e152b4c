import {useEffect, useRef, useState} from 'react';
import {makeMutable} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import {useFrameScheduler} from '../../../../hooks/useFrameScheduler';
import {getRingPoint} from './createSurfaceTracker';
import {createRingNoteStore} from './ringNotes';

/** Keeps the shared `placement` of a ring that is already among `views`. */
function updateView(ring, views, layout) {
  const {touchId, pressure} = ring;
  const value = {...getRingPoint(ring, layout), pressure};
  const placement =
    views.find(view => view.touchId === touchId)?.placement ??
    makeMutable(value);
  placement.set(value);
  return {touchId, placement, isLatched: ring.pointerId === null};
}

function areViewsEqual(views, otherViews) {
  return (
    views.length === otherViews.length &&
    views.every((view, index) => shallowEqual(view, otherViews[index]))
  );
}

/**
 * Returns `{rings, noteStore}`, updated from the tracker at most once a frame.
 * A movement sets a ring's shared `placement` and its note in `noteStore`; only
 * a press or a lift renders the caller.
 */
export function useRingViews(tracker, {grid, width}) {
  const [views, setViews] = useState([]);
  const latestViews = useRef(views);
  const [noteStore] = useState(createRingNoteStore);

  const scheduleUpdate = useFrameScheduler(() => {
    const rings = tracker.getRings();
    noteStore.setRings(rings);
    const nextViews = rings.map(ring =>
      updateView(ring, latestViews.current, {grid, width}),
    );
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

  return {rings: views, noteStore};
}
