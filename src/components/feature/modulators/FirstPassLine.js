import {Polyline} from 'react-native-svg';
import {useTheme} from '../../../hooks/useTheme';
import {NO_LOOP} from '../../../utils/envelopeEdits';
import {getStepPoints} from './envelopeShape';

/** The way into a loop, which only its first pass takes. Props as getStepPoints's. */
export function FirstPassLine({envelope, ...pointOptions}) {
  const {colors, opacity, sizes, spacing} = useTheme();
  const {loopStart, loopEnd} = envelope;
  return (
    loopEnd > loopStart && (
      <Polyline
        testID="first pass"
        points={getStepPoints(
          {...envelope, ...NO_LOOP},
          loopStart,
          pointOptions,
        ).flat()}
        fill="none"
        stroke={colors.modulation.envelope}
        strokeWidth={sizes.graphLine}
        strokeDasharray={[spacing.xxs, spacing.xs]}
        opacity={opacity.selectedStepBar}
      />
    )
  );
}
