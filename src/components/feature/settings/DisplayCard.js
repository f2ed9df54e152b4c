import Scaling from 'lucide-react-native/icons/scaling';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useState} from 'react';
import {View} from 'react-native';
import {LIMITS} from '../../../constants/limits';
import {useSetting} from '../../../hooks/useSetting';
import {useTheme} from '../../../hooks/useTheme';
import {formatValue} from '../../../utils/formatValue';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {SettingNote} from './SettingNote';
import {SettingSlider} from './SettingSlider';

const UI_SCALE = {
  label: 'UI scale',
  type: 'float',
  min: LIMITS.minUiScale,
  max: LIMITS.maxUiScale,
  default: 1,
  unit: 'percent',
};
const SCALE_STEP = 0.05;

/** `anchor` is from useScrollAnchor, which keeps the slider under the finger. */
export function DisplayCard({anchor}) {
  const appliedScale = useTheme().scale;
  const [uiScale, setUiScale] = useSetting('uiScale');
  // Applied on release, or the slider would move from under the finger.
  const [draftScale, setDraftScale] = useState(null);
  const applyScale = scale => {
    setDraftScale(null);
    anchor.requestRestore();
    setUiScale(scale);
  };
  return (
    <Card
      title="Display"
      icon={ZoomIn}
      onTouchStart={anchor.recordTouch}
      accessory={
        uiScale !== UI_SCALE.default && (
          <Button
            title="Reset"
            label="Reset UI scale"
            onPress={() => applyScale(UI_SCALE.default)}
          />
        )
      }>
      {appliedScale < uiScale && (
        <SettingNote
          icon={Scaling}
          title={`Shown at ${formatValue(UI_SCALE, appliedScale)}`}
          detail="That is the most this view can hold. A larger view uses your setting."
        />
      )}
      <View ref={anchor.ref} collapsable={false}>
        <SettingSlider
          definition={UI_SCALE}
          value={draftScale ?? uiScale}
          step={SCALE_STEP}
          origin={UI_SCALE.default}
          onChange={setDraftScale}
          onComplete={applyScale}
        />
      </View>
    </Card>
  );
}
