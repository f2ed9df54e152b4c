import {shallowEqual, useSelector} from 'react-redux';
import {findParameter} from '../../../../constants/parameters';
import {useTheme} from '../../../../hooks/useTheme';
import {selectParams} from '../../../../stores/selectors';
import {
  clamp,
  denormalizeValue,
  normalizeValue,
} from '../../../../utils/parameterScale';
import {CurvePlot} from '../../../common/CurvePlot';
import {MeasuredView} from '../../../common/MeasuredView';
import {getResponseDb} from './filterResponse';
import {useStyles} from './style';

const CUTOFF = findParameter('filters.0.cutoff');
const LEVEL_RANGE = {min: -36, max: 26};
const SEGMENT_COUNT = 48;
const EVEN_POSITIONS = Array.from(
  {length: SEGMENT_COUNT + 1},
  (_, index) => index / SEGMENT_COUNT,
);

function selectFilterParams(state) {
  const {filters, filterRouting} = selectParams(state);
  return {filters, filterRouting};
}

function Curve({size}) {
  const {colors} = useTheme();
  const params = useSelector(selectFilterParams, shallowEqual);
  // A point at each cutoff keeps a narrow peak or notch at its full height.
  const positions = params.filters
    .map(filter => normalizeValue(CUTOFF, filter.cutoff))
    .concat(EVEN_POSITIONS)
    .sort((a, b) => a - b);
  const points = positions.map(position => {
    const decibels = getResponseDb(params, denormalizeValue(CUTOFF, position));
    const level = clamp(normalizeValue(LEVEL_RANGE, decibels), -1, 1);
    return [position * size.width, (1 - level) * size.height];
  });
  return (
    <CurvePlot
      size={size}
      points={points}
      color={colors.accent}
      baselineY={size.height}
    />
  );
}

/** Both filters' combined response from 20 Hz to 20 kHz, before modulation. */
export function ResponseCurve({style}) {
  const styles = useStyles();
  return (
    <MeasuredView
      accessible
      role="img"
      aria-label="Filter response"
      style={[styles.frame, style]}>
      {size => <Curve size={size} />}
    </MeasuredView>
  );
}
