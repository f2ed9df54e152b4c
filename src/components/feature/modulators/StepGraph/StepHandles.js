import {View} from 'react-native';
import {getHandlePoints, isFlatStep} from './stepGeometry';
import {useStyles} from './style';

export function StepHandles({geometry, steps, index, isSelected}) {
  const styles = useStyles();
  const {level, curve} = getHandlePoints(geometry, steps, index);
  return (
    <>
      <View
        testID={`Step ${index + 1} curve handle`}
        style={[
          styles.curveHandle,
          isSelected && styles.selectedCurveHandle,
          isFlatStep(steps, index) && styles.inactiveHandle,
          {left: curve.x, top: curve.y},
        ]}
      />
      <View
        testID={`Step ${index + 1} level handle`}
        style={[
          isSelected ? styles.selectedLevelHandle : styles.levelHandle,
          {left: level.x, top: level.y},
        ]}
      />
    </>
  );
}
