import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {LIMITS} from '../../../../constants/limits';
import {
  findModulationSource,
  findParameter,
} from '../../../../constants/parameters';
import {useTheme} from '../../../../hooks/useTheme';
import {getSourceColor} from '../../../../utils/modulation';
import {MeasuredView} from '../../../common/MeasuredView';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const MAX_NODES_PER_SIDE = 14;

const listNodes = (slots, field) => [
  ...new Set(slots.map(slot => slot[field])),
];

/** More nodes would make their names overlap. */
export function canDrawRoutingMap(slots) {
  return ['source', 'destination'].every(
    field => listNodes(slots, field).length <= MAX_NODES_PER_SIDE,
  );
}

const Edge = memo(function Edge({slot, startY, endY, width, isDimmed}) {
  const {colors, opacity, sizes, spacing} = useTheme();
  const color = getSourceColor(colors, slot.source);
  const radius = sizes.levelHandle / 2;
  const middleX = width / 2;
  const endX = width - radius;
  const strength = Math.abs(slot.amount) / LIMITS.maxModAmount;
  return (
    <G opacity={isDimmed ? opacity.disabled : 1}>
      <Path
        d={`M${radius} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${endX} ${endY}`}
        fill="none"
        stroke={color}
        strokeWidth={sizes.border + strength * sizes.maxEdgeWidth}
        strokeDasharray={slot.amount < 0 ? [spacing.md, spacing.xs] : undefined}
      />
      <Circle cx={radius} cy={startY} r={radius} fill={color} />
      <Circle cx={endX} cy={endY} r={radius} fill={colors.text} />
    </G>
  );
});

function NodeNames({names, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.names, style]}>
      {names.map(name => (
        <Typography key={name} variant="control" numberOfLines={1}>
          {name}
        </Typography>
      ))}
    </View>
  );
}

/** A picture of the slots: width shows the amount, and dashes a negative one. */
export function RoutingMap({slots, isHighlighted}) {
  const styles = useStyles();
  const sources = listNodes(slots, 'source');
  const destinations = listNodes(slots, 'destination');
  const hasHighlight = slots.some(isHighlighted);
  // Matches the names, which `space-around` centres in equal bands.
  const getY = (nodes, node, {height}) =>
    ((nodes.indexOf(node) + 0.5) / nodes.length) * height;
  return (
    <View aria-hidden testID="routing map" style={styles.map}>
      <NodeNames
        names={sources.map(source => findModulationSource(source).label)}
        style={styles.sourceNames}
      />
      <MeasuredView>
        {size => (
          <Svg width={size.width} height={size.height}>
            {slots.map(slot => (
              <Edge
                key={slot.id}
                slot={slot}
                startY={getY(sources, slot.source, size)}
                endY={getY(destinations, slot.destination, size)}
                width={size.width}
                isDimmed={hasHighlight && !isHighlighted(slot)}
              />
            ))}
          </Svg>
        )}
      </MeasuredView>
      <NodeNames names={destinations.map(path => findParameter(path).label)} />
    </View>
  );
}
