import {View} from 'react-native';
import {ENVELOPE_STEP_FIELDS} from '../../../../constants/parameters';
import {formatValue} from '../../../../utils/formatValue';
import {stepNumber} from '../../../../utils/knobScale';
import {getPositionX} from './stepGeometry';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const LEVEL = ENVELOPE_STEP_FIELDS.level;

/** A step's number, its level for screen readers, and its time unless the curve handle is there. */
export function StepColumn({
  geometry,
  index,
  step,
  timeField,
  isSelected,
  editor,
}) {
  const styles = useStyles();
  const tone = isSelected ? 'text' : 'textSecondary';
  const frame = {
    left: getPositionX(geometry, index),
    width: geometry.stepWidth,
  };
  // A division's label, such as "1/32 trip", is wider than a step.
  const timeText =
    timeField === 'division'
      ? step.division
      : formatValue(ENVELOPE_STEP_FIELDS.durationMs, step.durationMs);
  const adjustLevel = direction => {
    editor.selectStep(index);
    editor.setStepField(
      {index, field: 'level'},
      stepNumber(LEVEL, step.level, direction),
    );
  };
  return (
    <View
      style={[styles.column, frame]}
      {...getAdjustableProps({
        label: `Step ${index + 1}`,
        valueText: formatValue(LEVEL, step.level),
        onAdjust: adjustLevel,
      })}>
      <Typography variant="caption" tone={tone}>
        {index + 1}
      </Typography>
      {!isSelected && (
        <View
          style={[
            styles.time,
            {height: geometry.footerHeight - geometry.barMargin / 2},
          ]}>
          <Typography variant="caption" tone={tone} numberOfLines={1}>
            {timeText}
          </Typography>
        </View>
      )}
    </View>
  );
}
