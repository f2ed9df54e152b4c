import {useCallback, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useMatrixJump} from '../../../../hooks/useMatrixJump';
import {useParameter} from '../../../../hooks/useParameter';
import {
  selectDetectedRootValue,
  selectModulationRanges,
} from '../../../../stores/selectors';
import {Knob} from '../../../common/Knob';
import {ModulationRing} from './ModulationRing';

// The dial follows a drag without React, and faster digits are unreadable.
const DRAG_REFRESH_INTERVAL_MS = 80;

/** A Knob for a parameter or envelope step `path`; other props go to Knob. */
export function ParameterKnob({path, ...props}) {
  const jumpToMatrix = useMatrixJump();
  const [isDragging, setIsDragging] = useState(false);
  const {definition, value, setValue} = useParameter(path, {
    refreshIntervalMs: isDragging ? DRAG_REFRESH_INTERVAL_MS : undefined,
  });
  const range = useSelector(
    state => selectModulationRanges(state)[path],
    shallowEqual,
  );
  const detectedValue = useSelector(state =>
    selectDetectedRootValue(state, path),
  );
  const renderRing = useCallback(
    ({position, size}) =>
      range && (
        <ModulationRing
          path={path}
          range={range}
          position={position}
          size={size}
        />
      ),
    [path, range],
  );
  const matrixJump = {
    label: 'Show in Matrix',
    onAction: () => jumpToMatrix(path),
  };
  return (
    <Knob
      definition={definition}
      value={value}
      defaultValue={detectedValue}
      onChange={setValue}
      isDragging={isDragging}
      onDraggingChange={setIsDragging}
      longPress={definition.isDestination ? matrixJump : undefined}
      renderOverlay={renderRing}
      {...props}
    />
  );
}
