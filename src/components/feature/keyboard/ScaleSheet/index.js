import {View} from 'react-native';
import {SCALES} from '../../../../constants/scales';
import {useSetting} from '../../../../hooks/useSetting';
import {createScale} from '../../../../utils/musicalScale';
import {getRadioProps} from '../../../common/radioProps';
import {Sheet} from '../../../common/Sheet';
import {SwitchRow} from '../../../common/SwitchRow';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

/** Unlike an OptionSheet's, a choice here leaves the sheet open for the next. */
function SettingGrid({title, settingName, options, cellStyle}) {
  const styles = useStyles();
  const [value, setValue] = useSetting(settingName);
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Typography variant="label" tone="textSecondary">
        {title}
      </Typography>
      <View style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option.value}
            {...getRadioProps(option, value, setValue)}
            style={cellStyle}>
            <View
              style={[
                styles.option,
                option.value === value && styles.selected,
              ]}>
              <Typography
                variant="control"
                tone={option.value === value ? 'textActive' : 'text'}
                numberOfLines={1}>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function WideKeysRow() {
  const [hasWideKeys, setHasWideKeys] = useSetting('hasWideKeys');
  return (
    <SwitchRow
      label="Wide keys"
      detail="Fewer keys, easier to hit"
      isOn={hasWideKeys}
      onChange={setHasWideKeys}
    />
  );
}

/** Chooses the key and scale that the keyboard marks and the Play view plays. */
export function ScaleSheet({isForKeyboard = false, onClose}) {
  const styles = useStyles();
  const [scaleName] = useSetting('scaleName');
  const keys = Array.from({length: 12}, (_, value) => ({
    value,
    label: createScale(scaleName, value).tonicName,
  }));
  return (
    <Sheet
      title={isForKeyboard ? 'Keyboard' : 'Key and scale'}
      onClose={onClose}>
      {isForKeyboard && <WideKeysRow />}
      <SettingGrid
        title="Key"
        settingName="tonicPitchClass"
        options={keys}
        cellStyle={styles.keyCell}
      />
      <SettingGrid
        title="Scale"
        settingName="scaleName"
        options={SCALES}
        cellStyle={styles.scaleCell}
      />
    </Sheet>
  );
}
