import {memo, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../../../hooks/useTheme';
import {Card} from '../../../common/Card';
import {CardHeader} from './CardHeader';
import {ControlCell} from './ControlCell';
import {useStyles} from './style';
import {TitleCell} from './TitleCell';

const TITLE_CELL = 'title';

/** With no header, the title and the accessory become cells of the grid. */
function getHeaderlessRows({rows: [firstRow, secondRow], accessory}, rowCount) {
  const rows = [
    [TITLE_CELL, ...firstRow],
    accessory ? [accessory, ...secondRow] : secondRow,
  ];
  return rowCount === 1 ? [rows.flat()] : rows;
}

/** Shows one of `cards`, from PANEL_CARDS; their titles choose which. */
export const ControlCard = memo(function CardOfControls({
  cards,
  span = 1,
  dialSize,
  hasHeader,
  rowCount,
  isDense,
  isSecondary = false,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [chosenCard, setCard] = useState(null);
  const card = cards.includes(chosenCard) ? chosenCard : cards[0];
  const rows = hasHeader ? card.rows : getHeaderlessRows(card, rowCount);
  const columnCount = Math.max(...rows.map(row => row.length));
  const cellStyle = {width: `${100 / columnCount}%`};
  const titleProps = {cards, card, onChange: setCard};
  const isMuted = path => isSecondary && !card.accentPaths.includes(path);
  const renderCell = path =>
    path === TITLE_CELL ? (
      <TitleCell key={path} style={cellStyle} {...titleProps} />
    ) : (
      <ControlCell
        key={path}
        path={path}
        size={dialSize}
        color={isMuted(path) ? colors.secondaryKnob : undefined}
        isDense={isDense}
        style={cellStyle}
      />
    );
  return (
    <Card
      style={[styles.card, isSecondary && styles.secondary, {flexGrow: span}]}>
      {hasHeader && <CardHeader isSecondary={isSecondary} {...titleProps} />}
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
