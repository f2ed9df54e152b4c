import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import {View} from 'react-native';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useTheme} from '../../../../hooks/useTheme';
import {formatLoop, formatLoopSteps} from '../../../../utils/envelopeEdits';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {Button} from '../../../common/Button';
import {IconButton} from '../../../common/IconButton';
import {Typography} from '../../../common/Typography';
import {ParameterToggle} from '../../parameters/ParameterToggle';
import {hasNarrowControls} from '../layoutRules';
import {LoopSheet} from './LoopSheet';
import {useStyles} from './style';

function getLoopButtonContent(envelope, isNarrow) {
  if (!isNarrow || envelope.loopStart === null) {
    return {title: formatLoop(envelope)};
  }
  const icon = envelope.loopStart === envelope.loopEnd ? Pause : Repeat;
  return {icon, title: formatLoopSteps(envelope)};
}

export function StepToolbar({editor}) {
  const styles = useStyles();
  const isNarrow = hasNarrowControls(useTheme());
  const openSheet = useOpenSheet();
  const {envelope, envelopeIndex, selectedIndex} = editor;
  const stepText = `${selectedIndex + 1} of ${envelope.steps.length}`;
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label="Previous step"
          isDisabled={selectedIndex === 0}
          onPress={() => editor.selectStep(selectedIndex - 1)}
        />
        <View
          style={styles.selection}
          {...getAdjustableProps({
            label: 'Selected step',
            valueText: stepText,
            onAdjust: direction => editor.selectStep(selectedIndex + direction),
          })}>
          <Typography variant="caption" tone="textSecondary">
            Step
          </Typography>
          <Typography variant="value" numberOfLines={1}>
            {stepText}
          </Typography>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next step"
          isDisabled={selectedIndex === envelope.steps.length - 1}
          onPress={() => editor.selectStep(selectedIndex + 1)}
        />
      </View>
      <Button
        {...getLoopButtonContent(envelope, isNarrow)}
        label={`Loop: ${formatLoop(envelope)}`}
        style={styles.loopButton}
        onPress={() => openSheet(LoopSheet, {editor})}
      />
      <ParameterToggle
        path={`envelopes.${envelopeIndex}.sync`}
        onChange={editor.setSync}
      />
    </>
  );
}
