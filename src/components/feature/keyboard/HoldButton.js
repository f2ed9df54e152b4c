import {useEngineStatusValue} from '../../../hooks/useEngineStatus';
import {useServices} from '../../../hooks/useServices';
import {ToggleButton} from '../../common/ToggleButton';

/** The engine keeps the state, so that Hold latches MIDI notes too. */
export function HoldButton() {
  const {audioEngine} = useServices();
  const isHoldOn = useEngineStatusValue(status => status.isHoldOn);
  return (
    <ToggleButton
      title="Hold"
      isOn={isHoldOn}
      onChange={isOn => audioEngine.setHold(isOn)}
    />
  );
}
