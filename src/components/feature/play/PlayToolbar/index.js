import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {View} from 'react-native';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useScale} from '../../../../hooks/useScale';
import {useSetting} from '../../../../hooks/useSetting';
import {useTheme} from '../../../../hooks/useTheme';
import {Icon} from '../../../common/Icon';
import {IconButton} from '../../../common/IconButton';
import {ToggleButton} from '../../../common/ToggleButton';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {HoldButton} from '../../keyboard/HoldButton';
import {OctaveStepper} from '../../keyboard/OctaveStepper';
import {PanicButton} from '../../keyboard/PanicButton';
import {ScaleSheet} from '../../keyboard/ScaleSheet';
import {VoiceMeter} from '../../keyboard/VoiceMeter';
import {RecordButton} from '../../recordings/RecordButton';
import {useStyles} from './style';

// In scaled points, of the toolbar.
const MIN_WIDTHS = {
  scale: 330,
  chevron: 356,
  singleRow: 476,
  panicTitle: 520,
  meter: 700,
  longNames: 780,
};

function ScaleButton({isShort, hasChevron}) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const {title, shortTitle} = useScale();
  return (
    <Touchable
      label={`Key and scale: ${title}`}
      onPress={() => openSheet(ScaleSheet)}
      style={styles.scaleTarget}>
      <View style={[styles.scalePill, !hasChevron && styles.narrowScalePill]}>
        <Typography
          variant="control"
          numberOfLines={1}
          style={styles.scaleName}>
          {isShort ? shortTitle : title}
        </Typography>
        {hasChevron && (
          <Icon glyph={ChevronDown} size="iconSmall" tone="textSecondary" />
        )}
      </View>
    </Touchable>
  );
}

function GlideButton() {
  const styles = useStyles();
  const [isGlideOn, setIsGlideOn] = useSetting('isGlideOn');
  return (
    <ToggleButton
      title="Glide"
      isOn={isGlideOn}
      onChange={setIsGlideOn}
      style={styles.glide}
    />
  );
}

/** In a narrow `width`, the octave, Glide and the meter are in a row that opens. */
export function PlayToolbar({width}) {
  const styles = useStyles();
  const scaledWidth = width / useTheme().scale;
  const {tonicName} = useScale();
  const [, setIsPlayViewOpen] = useSetting('isPlayViewOpen');
  const [isSecondRowOpen, setIsSecondRowOpen] = useState(false);
  const isSingleRow = scaledWidth >= MIN_WIDTHS.singleRow;
  const hasMeter = scaledWidth >= MIN_WIDTHS.meter;
  const hasScaleFirst = scaledWidth >= MIN_WIDTHS.scale;
  const scaleButton = (
    <ScaleButton
      isShort={scaledWidth < MIN_WIDTHS.longNames}
      hasChevron={scaledWidth >= MIN_WIDTHS.chevron}
    />
  );
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <IconButton
          icon={Minimize2}
          label="Close Play view"
          style={styles.firstButton}
          onPress={() => setIsPlayViewOpen(false)}
        />
        {hasScaleFirst && scaleButton}
        {isSingleRow && <OctaveStepper noteName={tonicName} />}
        <HoldButton />
        {isSingleRow && <GlideButton />}
        {hasMeter ? <VoiceMeter isListBelow /> : <View style={styles.spacer} />}
        <PanicButton isCompact={scaledWidth < MIN_WIDTHS.panicTitle} />
        <RecordButton />
        {!isSingleRow && (
          <IconButton
            icon={SlidersHorizontal}
            label="Octave and Glide"
            style={styles.lastButton}
            aria-expanded={isSecondRowOpen}
            tone={isSecondRowOpen ? 'accent' : undefined}
            onPress={() => setIsSecondRowOpen(!isSecondRowOpen)}
          />
        )}
      </View>
      {!isSingleRow && isSecondRowOpen && (
        <View style={styles.row}>
          {!hasScaleFirst && scaleButton}
          <OctaveStepper noteName={tonicName} />
          <GlideButton />
          {hasScaleFirst && <VoiceMeter isListBelow />}
        </View>
      )}
    </View>
  );
}
