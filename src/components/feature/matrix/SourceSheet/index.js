import {useState} from 'react';
import {View} from 'react-native';
import {
  MODULATION_SOURCES,
  findModulationSource,
} from '../../../../constants/parameters';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';
import {useServices} from '../../../../hooks/useServices';
import {useSingleCall} from '../../../../hooks/useSingleCall';
import {useTheme} from '../../../../hooks/useTheme';
import {OptionSheet} from '../../../common/OptionSheet';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {ToggleButton} from '../../../common/ToggleButton';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const GROUP_TITLES = {
  envelope: 'Envelopes',
  lfo: 'LFOs',
  random: 'Random',
  midi: 'Keys and expression',
  controller: 'MIDI controllers',
};

const PAGES = [
  {
    value: 'main',
    label: 'Sources',
    groups: ['envelope', 'lfo', 'random', 'midi'],
  },
  {value: 'controllers', label: 'Controllers', groups: ['controller']},
];

/** Calls `onLearn(source)` for a controller that moves after mounting. */
function LearnPrompt({onLearn}) {
  const styles = useStyles();
  const {audioEngine} = useServices();
  const [initialEventCount] = useState(
    () => audioEngine.getStatus().lastController.eventCount,
  );
  useEngineStatusListener(({lastController: {number, eventCount}}) => {
    const source = findModulationSource(`cc${number}`);
    if (eventCount !== initialEventCount && source) {
      onLearn(source.value);
    }
  });
  return (
    <View accessible role="alert" style={styles.prompt}>
      <Typography variant="detail" tone="textActive">
        Move a knob, fader or pedal on your MIDI controller.
      </Typography>
    </View>
  );
}

/** Picks a modulation source, from its list or by moving a controller. */
export function SourceSheet({
  title = 'Source',
  value,
  excludedSource,
  onChange,
  onClose,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isLearning, setIsLearning] = useState(false);
  const [pageValue, setPageValue] = useState(
    findModulationSource(value)?.group === 'controller'
      ? 'controllers'
      : 'main',
  );
  const page = PAGES.find(entry => entry.value === pageValue);
  const groups = page.groups.map(group => ({
    title: GROUP_TITLES[group],
    isGrid: group === 'controller',
    options: MODULATION_SOURCES.filter(
      source => source.group === group && source.value !== excludedSource,
    ).map(source => ({
      ...source,
      color: group === 'controller' ? undefined : colors.modulation[group],
    })),
  }));
  const selectLearnedSource = useSingleCall(source => {
    onChange(source);
    onClose();
  });
  return (
    <OptionSheet
      title={title}
      groups={groups}
      value={value}
      onChange={onChange}
      onClose={onClose}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label="Kind of source"
          options={PAGES}
          value={pageValue}
          onChange={setPageValue}
        />
        <ToggleButton
          title="Learn"
          isOn={isLearning}
          onChange={setIsLearning}
        />
      </View>
      {isLearning && <LearnPrompt onLearn={selectLearnedSource} />}
    </OptionSheet>
  );
}
