import {useState} from 'react';
import {View} from 'react-native';
import {FlatList} from 'react-native-gesture-handler';
import {useTheme} from '../../../../hooks/useTheme';
import {getColumns} from '../../../../utils/columns';
import {clamp} from '../../../../utils/parameterScale';
import {SlotRow} from '../SlotRow';
import {useStyles} from './style';

// In viewport heights; each row holds a native slider.
const WINDOW_SIZE = 5;

function Rows({slots, columns, height, isHighlighted}) {
  const styles = useStyles();
  const {sizes, spacing} = useTheme();
  const rowPitch = sizes.slotRowHeight + spacing.sm;
  const visibleRowCount = Math.max(1, Math.floor(height / rowPitch));
  const [firstRow] = useState(() => {
    const rowCount = Math.ceil(slots.length / columns.count);
    const row = Math.floor(slots.findIndex(isHighlighted) / columns.count);
    // A row above the highlighted one shows that the list has scrolled.
    const leadingRowCount = visibleRowCount > 2 ? 1 : 0;
    const maxFirstRow = Math.max(0, rowCount - visibleRowCount);
    return clamp(row - leadingRowCount, 0, maxFirstRow);
  });
  return (
    <FlatList
      role="list"
      aria-label="Modulation slots"
      data={slots}
      numColumns={columns.count}
      columnWrapperStyle={columns.count > 1 ? styles.columns : undefined}
      initialScrollIndex={firstRow}
      initialNumToRender={visibleRowCount + 1}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      getItemLayout={(_, index) => ({
        index,
        length: rowPitch,
        offset: index * rowPitch,
      })}
      renderItem={({item}) => (
        <View style={styles.cell}>
          <SlotRow
            slot={item}
            width={columns.width}
            isHighlighted={isHighlighted(item)}
          />
        </View>
      )}
    />
  );
}

/**
 * Opens with the first slot that `isHighlighted` in view. To scroll there
 * again, mount it with a new key: that needs no measured rows.
 */
export function SlotList({size, ...props}) {
  const columns = getColumns(size.width, useTheme());
  // A FlatList cannot change its column count.
  return (
    <Rows
      key={columns.count}
      columns={columns}
      height={size.height}
      {...props}
    />
  );
}
