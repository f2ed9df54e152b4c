import {View} from 'react-native';
import {findModulationSource} from '../../../../constants/parameters';
import {useSourceSlots} from '../../../../hooks/useSourceSlots';
import {useTheme} from '../../../../hooks/useTheme';
import {getSourceColor} from '../../../../utils/modulation';
import {ChipGroup} from '../../../common/ChipGroup';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {MODULATORS} from '../modulators';
import {useStyles} from './style';

const LABEL = 'Modulator';

function ModulatorTile({
  modulator: {source, index, Graph},
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const routeCount = useSourceSlots(source).length;
  const {label} = findModulationSource(source);
  const selectedStyle = {borderColor: getSourceColor(colors, source)};
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && [styles.selectedTile, selectedStyle]]}
      onPress={onPress}>
      <View style={styles.tileHeader}>
        <Typography
          variant="control"
          tone={isSelected ? 'text' : 'textSecondary'}>
          {label}
        </Typography>
        {routeCount > 0 && (
          <Typography variant="caption" tone="textSecondary">
            → {routeCount}
          </Typography>
        )}
      </View>
      <View style={styles.thumbnail}>
        <Graph index={index} isThumbnail />
      </View>
    </Touchable>
  );
}

/** Chooses a modulator's `source`: by chips, or on a tablet by thumbnails. */
export function ModulatorPicker({value, onChange}) {
  const styles = useStyles();
  const {colors, layout} = useTheme();
  if (!layout.isTablet) {
    const options = MODULATORS.map(({source}) => ({
      ...findModulationSource(source),
      color: getSourceColor(colors, source),
    }));
    return (
      <ChipGroup
        label={LABEL}
        isDense
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={LABEL} style={styles.tiles}>
      {MODULATORS.map(modulator => (
        <ModulatorTile
          key={modulator.source}
          modulator={modulator}
          isSelected={modulator.source === value}
          onPress={() => onChange(modulator.source)}
        />
      ))}
    </View>
  );
}
