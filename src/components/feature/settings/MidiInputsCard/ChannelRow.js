import {View} from 'react-native';
import {ENGINE_SETTINGS} from '../../../../constants/parameters';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useSetting} from '../../../../hooks/useSetting';
import {OptionSheet} from '../../../common/OptionSheet';
import {SelectButton} from '../../../common/SelectButton';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const {label: LABEL, max: CHANNEL_COUNT} = ENGINE_SETTINGS.midiChannel;
const ALL_CHANNELS = 0;

const OPTION_GROUPS = [
  {options: [{value: ALL_CHANNELS, label: 'All channels'}]},
  {
    title: 'One channel',
    isGrid: true,
    options: Array.from({length: CHANNEL_COUNT}, (_, index) => ({
      value: index + 1,
      label: `${index + 1}`,
    })),
  },
];

function getDetail(channel, isMpeOn) {
  if (channel === ALL_CHANNELS) {
    return 'Every channel plays';
  }
  return isMpeOn
    ? 'MPE still plays all of its channels'
    : 'Other channels are ignored';
}

export function ChannelRow() {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const [channel, setChannel] = useSetting('midiChannel');
  const [isMpeOn] = useSetting('mpe');
  return (
    <View style={styles.channelRow}>
      <View style={styles.channelText}>
        <Typography>{LABEL}</Typography>
        <Typography variant="label" tone="textSecondary">
          {getDetail(channel, isMpeOn)}
        </Typography>
      </View>
      <SelectButton
        label={LABEL}
        title={channel === ALL_CHANNELS ? 'All' : `${channel}`}
        onPress={() =>
          openSheet(OptionSheet, {
            title: LABEL,
            groups: OPTION_GROUPS,
            value: channel,
            onChange: setChannel,
          })
        }
      />
    </View>
  );
}
