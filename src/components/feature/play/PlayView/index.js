import {memo} from 'react';
import {View} from 'react-native';
import {PLAY_KNOBS} from '../../../../constants/panelSections';
import {useSetting} from '../../../../hooks/useSetting';
import {useTheme} from '../../../../hooks/useTheme';
import {clamp} from '../../../../utils/parameterScale';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {MeasuredView} from '../../../common/MeasuredView';
import {ControlCell} from '../../panel/ControlCard/ControlCell';
import {DisplayBanner} from '../../panel/DisplayBanner';
import {PlaySurface} from '../PlaySurface';
import {PlayToolbar} from '../PlayToolbar';
import {hasKnobsBeside, useStyles} from './style';

/**
 * The knobs are a row below the surface in portrait, and beside it in
 * landscape, in one column or, if `height` is too low for that, in two.
 */
function getKnobLayout({layout, sizes, spacing, text}, {width, height}) {
  const knobCount = PLAY_KNOBS.length;
  if (!hasKnobsBeside(layout)) {
    const dialSize = layout.isShort ? sizes.knobMin : sizes.playKnob;
    return {
      dialSize: layout.isTablet ? sizes.modulatorKnob : dialSize,
      cellStyle: {width: `${100 / knobCount}%`},
      isDense: width / knobCount < sizes.playKnobCell,
    };
  }
  const captionHeight = text.label.lineHeight + text.value.lineHeight;
  const freeHeight = height - sizes.touchTarget - spacing.sm;
  const maxRowCount = Math.floor(freeHeight / (sizes.knobMin + captionHeight));
  const columnCount = maxRowCount >= knobCount ? 1 : 2;
  const rowHeight = freeHeight / Math.ceil(knobCount / columnCount);
  const minDialSize = clamp(
    rowHeight - captionHeight - spacing.xxs,
    sizes.control,
    sizes.knobMin,
  );
  const cellWidth = columnCount > 1 ? sizes.playKnobCell : sizes.playKnobColumn;
  return {
    dialSize: clamp(
      rowHeight - captionHeight - spacing.lg,
      minDialSize,
      Math.min(sizes.modulatorKnob, cellWidth - spacing.md),
    ),
    cellStyle: {width: cellWidth},
    cardStyle: {width: columnCount * cellWidth + spacing.xs},
    isDense: columnCount > 1,
  };
}

function PlayKnobs({viewSize}) {
  const styles = useStyles();
  const layout = getKnobLayout(useTheme(), viewSize);
  return (
    <Card style={[styles.knobs, layout.cardStyle]}>
      {PLAY_KNOBS.map(knob => (
        <ControlCell
          key={knob.path}
          size={layout.dialSize}
          isDense={layout.isDense}
          style={layout.cellStyle}
          {...knob}
        />
      ))}
    </Card>
  );
}

/** The Env and LFO displays stop the grains here too; this is the way back. */
function ShowGrainsButton() {
  const styles = useStyles();
  const [mainDisplay, setMainDisplay] = useSetting('mainDisplay');
  return (
    mainDisplay !== 'wave' && (
      <Button
        title="Show grains"
        style={styles.showGrains}
        onPress={() => setMainDisplay('wave')}
      />
    )
  );
}

/** Replaces the Synth tab's cards and keyboard; `size` is the tab's. */
export const PlayView = memo(function PerformanceView({size}) {
  const styles = useStyles();
  return (
    <View style={styles.view}>
      <PlayToolbar width={size.width} />
      <View style={styles.body}>
        <MeasuredView style={styles.display}>
          {surfaceSize => (
            <>
              <PlaySurface size={surfaceSize} />
              <ShowGrainsButton />
              <DisplayBanner />
            </>
          )}
        </MeasuredView>
        <PlayKnobs viewSize={size} />
      </View>
    </View>
  );
});
