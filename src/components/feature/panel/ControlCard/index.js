import {memo} from 'react';
import {View} from 'react-native';
import {findParameter} from '../../../../constants/parameters';
import {Card} from '../../../common/Card';
import {Typography} from '../../../common/Typography';
import {ParameterSegments} from '../../parameters/ParameterSegments';
import {ParameterToggle} from '../../parameters/ParameterToggle';
import {ControlCell} from './ControlCell';
import {useStyles} from './style';

function Accessory({path}) {
  const {type, label} = findParameter(path);
  return type === 'bool' ? (
    <ParameterToggle path={path} title={label} />
  ) : (
    <ParameterSegments path={path} />
  );
}

/** With no header to hold it, the accessory ends the first row. */
function getRows({rows: [firstRow, ...otherRows], accessory}, hasHeader) {
  return [
    accessory && !hasHeader ? [...firstRow, accessory] : firstRow,
    ...otherRows,
  ];
}

/** One entry of PANEL_CARDS. */
export const ControlCard = memo(function CardOfControls({
  card,
  dialSize,
  hasHeader,
  isDense,
}) {
  const styles = useStyles();
  const rows = getRows(card, hasHeader);
  const columnCount = Math.max(...rows.map(row => row.length));
  const cellStyle = {width: `${100 / columnCount}%`};
  return (
    <Card style={[styles.card, {flexGrow: card.span}]}>
      <View style={hasHeader ? styles.header : styles.slimHeader}>
        <Typography
          role="heading"
          variant={hasHeader ? 'heading' : 'caption'}
          tone={hasHeader ? 'text' : 'textActive'}
          numberOfLines={1}>
          {card.title}
        </Typography>
        {hasHeader && card.accessory && <Accessory path={card.accessory} />}
      </View>
      <View style={styles.rows}>
        {rows.map(row => (
          <View key={row[0]} style={hasHeader ? styles.centredRow : styles.row}>
            {row.map(path => (
              <ControlCell
                key={path}
                path={path}
                size={dialSize}
                isDense={isDense}
                style={cellStyle}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
});
