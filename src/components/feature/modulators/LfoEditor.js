import {useParameter} from '../../../hooks/useParameter';
import {useTheme} from '../../../hooks/useTheme';
import {ParameterToggle} from '../parameters/ParameterToggle';
import {hasNarrowControls} from './layoutRules';
import {LfoGraph} from './LfoGraph';
import {LfoShapeButtons} from './LfoShapeButtons';
import {ModulatorKnobs} from './ModulatorKnobs';
import {ModulatorLayout} from './ModulatorLayout';

const SHAPING_FIELDS = ['phase', 'shape', 'skew', 'warp'];

export function LfoEditor({source, index}) {
  const theme = useTheme();
  const isNarrow =
    hasNarrowControls(theme) ||
    theme.layout.width < theme.sizes.lfoToolbarMinViewWidth;
  const getPath = field => `lfos.${index}.${field}`;
  const isSynced = useParameter(getPath('sync')).value;
  const isRetriggered = useParameter(getPath('retrigger')).value;
  const rateField = isSynced ? 'division' : 'rateHz';
  const knobPaths = [rateField, ...SHAPING_FIELDS].map(getPath);
  const toolbar = (
    <>
      <LfoShapeButtons index={index} />
      <ParameterToggle
        path={getPath('retrigger')}
        title={isNarrow ? 'Trig' : 'Retrigger'}
      />
      <ParameterToggle path={getPath('sync')} />
    </>
  );
  return (
    <ModulatorLayout
      source={source}
      title={`LFO ${index + 1}`}
      detail={isRetriggered ? 'Restarts with each note' : 'Shared by all notes'}
      controls={
        <ModulatorKnobs source={source} paths={knobPaths} toolbar={toolbar} />
      }>
      <LfoGraph index={index} />
    </ModulatorLayout>
  );
}
