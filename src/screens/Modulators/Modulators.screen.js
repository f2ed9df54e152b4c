import {useState} from 'react';
import {View} from 'react-native';
import {AddRouteButton} from '../../components/feature/modulators/AddRouteButton';
import {isSideBySide} from '../../components/feature/modulators/layoutRules';
import {ModulatorPicker} from '../../components/feature/modulators/ModulatorPicker';
import {MODULATORS} from '../../components/feature/modulators/modulators';
import {useTheme} from '../../hooks/useTheme';
import {useStyles} from './Modulators.style';

export function ModulatorsScreen() {
  const styles = useStyles();
  const [source, setSource] = useState(MODULATORS[0].source);
  const {Editor, index} = MODULATORS.find(entry => entry.source === source);
  const theme = useTheme();
  // Below the controls, a short view would hide it.
  const hasRouteButton = isSideBySide(theme) && !theme.layout.isTablet;
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.picker}>
          <ModulatorPicker value={source} onChange={setSource} />
        </View>
        {hasRouteButton && <AddRouteButton source={source} />}
      </View>
      <Editor key={source} source={source} index={index} />
    </View>
  );
}
