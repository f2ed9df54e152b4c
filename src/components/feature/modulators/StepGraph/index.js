import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from '../../../../hooks/useTheme';
import {createStepGeometry, getRevealingScrollX} from './stepGeometry';
import {StepOverview} from '../StepOverview';
import {StepCanvas} from './StepCanvas';
import {useStyles} from './style';
import {useStepGesture} from './useStepGesture';

/** The draggable steps of `editor` (from useEnvelopeEditor), in `size`. */
export function StepGraph({size, editor}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const [scrollX, setScrollX] = useState(0);
  const {envelope, selectedIndex} = editor;
  const layout = {sizes, stepCount: envelope.steps.length, scrollX};
  // A graph too short for an overview still scrolls by dragging.
  const hasOverview =
    createStepGeometry({...layout, size}).maxScrollX > 0 &&
    size.height >= sizes.graphMinHeight + sizes.touchTarget;
  const canvasSize = {
    width: size.width,
    height: size.height - (hasOverview ? sizes.touchTarget : 0),
  };
  const geometry = createStepGeometry({...layout, size: canvasSize});
  const gesture = useStepGesture({
    geometry,
    envelope,
    editor,
    onScroll: setScrollX,
  });

  const revealStep = useEffectEvent(index =>
    setScrollX(getRevealingScrollX(geometry, index)),
  );
  useEffect(() => revealStep(selectedIndex), [selectedIndex]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.canvas, canvasSize]}>
          <StepCanvas size={canvasSize} geometry={geometry} editor={editor} />
        </View>
      </GestureDetector>
      {hasOverview && (
        <StepOverview
          envelope={envelope}
          geometry={geometry}
          onScroll={setScrollX}
        />
      )}
    </>
  );
}
