import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Spline from 'lucide-react-native/icons/spline';
import {View} from 'react-native';
import {Icon} from '../../../common/Icon';
import {getLevelY, getPositionX, isFlatStep} from './stepGeometry';
import {useStyles} from './style';

/** A step's level handle and, below the selected step's bar, its curve handle. */
export function StepHandles({geometry, envelope, index, isSelected}) {
  const styles = useStyles();
  const left = getPositionX(geometry, index + 0.5);
  const footerTop = getLevelY(geometry, 0) + geometry.barMargin / 2;
  return (
    <>
      <View
        testID={`Step ${index + 1} level handle`}
        style={[
          styles.levelHandle,
          isSelected && styles.selectedLevelHandle,
          {left, top: getLevelY(geometry, envelope.steps[index].level)},
        ]}
      />
      {isSelected && (
        <View
          testID="curve handle"
          style={[
            styles.curveHandle,
            isFlatStep(envelope, index) && styles.inactiveHandle,
            {left, top: (footerTop + geometry.canvasHeight) / 2},
          ]}>
          <Icon glyph={Spline} size="iconSmall" />
          <Icon glyph={ChevronsUpDown} size="iconSmall" tone="textSecondary" />
        </View>
      )}
    </>
  );
}
