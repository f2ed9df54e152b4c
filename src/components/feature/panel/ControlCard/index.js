import {memo} from 'react';
import {View} from 'react-native';
import {findParameter} from '../../../../constants/parameters';
import {Card} from '../../../common/Card';
import {Typography} from '../../../common/Typography';
import {ParameterSegments} from '../../parameters/ParameterSegments';
import {ParameterToggle} from '../../parameters/ParameterToggle';
import {ControlCell} from './ControlCell';
import {useStyles} from './style';

const TITLE_CELL = 'title';

function Accessory({path}) {
  const {type, label} = findParameter(path);
  return type === 'bool' ? (
    <ParameterToggle path={path} title={label} />
  ) : (
    <ParameterSegments path={path} />
  );
}

/** With no header, the title and the accessory become cells of the grid. */
function getHeaderlessRows({rows: [firstRow, secondRow], accessory}) {
  if (accessory) {
    return [
      [TITLE_CELL, ...firstRow],
      [accessory, ...secondRow],
    ];
  }
  const paths = [...firstRow, ...secondRow];
  const cells = paths.length % 2 === 0 ? paths : [TITLE_CELL, ...paths];
  return [cells.slice(0, cells.length / 2), cells.slice(cells.length / 2)];
}

/** One entry of PANEL_CARDS. */
export const ControlCard = memo(function CardOfControls({
  card,
  dialSize,
  hasHeader,
  isDense,
}) {
  const styles = useStyles();
  const rows = hasHeader ? card.rows : getHeaderlessRows(card);
  const columnCount = Math.max(...rows.map(row => row.length));
  const cellStyle = {width: `${100 / columnCount}%`};
  const renderCell = path =>
    path === TITLE_CELL ? (
      <View key={path} style={[styles.titleCell, cellStyle]}>
        <Typography
          role="heading"
          variant="smallValue"
          tone="textActive"
          numberOfLines={1}
          style={styles.cellTitle}>
          {card.shortTitle ?? card.title}
        </Typography>
      </View>
    ) : (
      <ControlCell
        key={path}
        path={path}
        size={dialSize}
        isDense={isDense}
        style={cellStyle}
      />
    );
  return (
    <Card style={[styles.card, {flexGrow: card.span}]}>
      {hasHeader && (
        <View style={styles.header}>
          <Typography role="heading" variant="heading" numberOfLines={1}>
            {card.title}
          </Typography>
          {card.accessory && <Accessory path={card.accessory} />}
        </View>
      )}
      <View style={hasHeader ? styles.rows : styles.headerlessRows}>
        {rows.map(row => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderCell)}
          </View>
        ))}
      </View>
    </Card>
  );
});
