import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from '../../../../hooks/useTheme';
import {createStepGeometry, getRevealingScrollX} from './stepGeometry';
import {StepOverview} from '../StepOverview';
import {StepCanvas} from './StepCanvas';
import {useStyles} from './style';
import {useMomentumScroll} from './useMomentumScroll';
import {useStepGesture} from './useStepGesture';

/** The draggable steps of `editor` (from useEnvelopeEditor), in `size`. */
export function StepGraph({size, editor}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const scroll = useMomentumScroll();
  const {envelope, selectedIndex} = editor;
  const geometry = createStepGeometry({
    size,
    sizes,
    stepCount: envelope.steps.length,
    scrollX: scroll.offset,
  });
  const canvasSize = {width: size.width, height: geometry.canvasHeight};
  const gesture = useStepGesture({geometry, editor, scroll});

  const revealStep = useEffectEvent(index =>
    scroll.scrollTo(getRevealingScrollX(geometry, index)),
  );
  useEffect(() => revealStep(selectedIndex), [selectedIndex]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.canvas, canvasSize]}>
          <StepCanvas size={canvasSize} geometry={geometry} editor={editor} />
        </View>
      </GestureDetector>
      {geometry.maxScrollX > 0 && (
        <StepOverview
          envelope={envelope}
          geometry={geometry}
          onScroll={scroll.scrollTo}
        />
      )}
    </>
  );
}
