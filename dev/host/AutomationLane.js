import {useEffect, useState} from 'react';
import {DESTINATIONS, findParameter} from '../../src/constants/parameters';
import {formatValue} from '../../src/utils/formatValue';
import {getAtPath} from '../../src/utils/objectPath';
import {denormalizeValue, normalizeValue} from '../../src/utils/parameterScale';

const POLL_INTERVAL_MS = 50;

/** Automates one parameter, and counts the edits that the view reports back. */
export function AutomationLane({audioEngine}) {
  const [path, setPath] = useState('grainRate');
  const [values, setValues] = useState({});
  const [viewEditCount, setViewEditCount] = useState(0);
  const definition = findParameter(path);
  const value = values[path] ?? definition.default;

  useEffect(() => {
    const mergeValues = changes =>
      setValues(previous => ({...previous, ...changes}));
    audioEngine.getInstanceState().then(({params}) => {
      const entries = DESTINATIONS.map(entry => [
        entry.path,
        getAtPath(params, entry.path),
      ]);
      mergeValues(Object.fromEntries(entries));
    });
    const timer = setInterval(() => {
      const changes = audioEngine.takeViewParameterChanges();
      if (Object.keys(changes).length > 0) {
        mergeValues(changes);
        setViewEditCount(count => count + 1);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [audioEngine]);

  function automateParameter({target}) {
    const newValue = denormalizeValue(definition, target.valueAsNumber);
    audioEngine.setHostParameter(path, newValue);
    setValues({...values, [path]: newValue});
  }

  return (
    <div className="bar">
      <label>
        Automate
        <select value={path} onChange={({target}) => setPath(target.value)}>
          {DESTINATIONS.map(entry => (
            <option key={entry.path} value={entry.path}>
              {entry.label}
            </option>
          ))}
        </select>
      </label>
      <input
        type="range"
        aria-label="Automation value"
        min={0}
        max={1}
        step={0.001}
        value={normalizeValue(definition, value)}
        onChange={automateParameter}
      />
      <output>{formatValue(definition, value)}</output>
      <label>Edits from the view: {viewEditCount}</label>
    </div>
  );
}
