import {useState} from 'react';
import {View} from 'react-native';
import {ModulatorPicker} from '../../components/feature/modulators/ModulatorPicker';
import {MODULATORS} from '../../components/feature/modulators/modulators';
import {useStyles} from './Modulators.style';

export function ModulatorsScreen() {
  const styles = useStyles();
  const [source, setSource] = useState(MODULATORS[0].source);
  const {Editor, index} = MODULATORS.find(entry => entry.source === source);
  return (
    <View style={styles.screen}>
      <ModulatorPicker value={source} onChange={setSource} />
      <Editor key={source} source={source} index={index} />
    </View>
  );
}
