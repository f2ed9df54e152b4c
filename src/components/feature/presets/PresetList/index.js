import {useDeferredValue, useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard} from 'react-native';
import {FlatList} from 'react-native-gesture-handler';
import {useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {
  selectChosenPreset,
  selectFilter,
  selectVisiblePresets,
} from '../../../../stores/presetSelectors';
import {clamp} from '../../../../utils/parameterScale';
import {EmptyPresetList} from '../EmptyPresetList';
import {getRowGap, getRowHeight} from '../presetLayout';
import {PresetRow} from '../PresetRow';
import {useStyles} from './style';

const RENDERED_SCREEN_COUNT = 5;

const getPresetId = preset => preset.id;

/** Fills `width` by `height` with the presets that match the filter. */
export function PresetList({width, height}) {
  const styles = useStyles();
  const theme = useTheme();
  // New rows render in the background, so they never delay a keystroke.
  const presets = useDeferredValue(useSelector(selectVisiblePresets));
  const filter = useDeferredValue(useSelector(selectFilter));
  const chosenId = useSelector(state => selectChosenPreset(state)?.id);
  const list = useRef(null);
  const scrollOffset = useRef(0);

  const gap = getRowGap(theme);
  const rowStride = getRowHeight(theme) + gap;
  const columnCount = Math.max(
    1,
    Math.floor(width / theme.sizes.presetColumnWidth),
  );
  const columnWidth = (width + gap) / columnCount - gap;
  const chosenIndex = presets.findIndex(preset => preset.id === chosenId);
  const isChosenListed = chosenIndex >= 0;

  const scrollTo = offset => {
    scrollOffset.current = offset;
    list.current.scrollToOffset({offset, animated: false});
  };
  const revealChosenRow = useEffectEvent(() => {
    const top = Math.floor(chosenIndex / columnCount) * rowStride;
    const offset = scrollOffset.current;
    const nearestOffset = clamp(offset, top + rowStride - height, top);
    const rowCountAbove = Math.floor((height - rowStride) / 2 / rowStride);
    const centredOffset = top - rowCountAbove * rowStride;
    const isNear = Math.abs(nearestOffset - offset) <= rowStride;
    scrollTo(Math.max(0, isNear ? nearestOffset : centredOffset));
  });
  useEffect(() => scrollTo(0), [filter, columnCount]);
  useEffect(() => {
    if (isChosenListed) {
      revealChosenRow();
    }
  }, [chosenId, isChosenListed, filter.bank, columnCount]);

  return (
    <FlatList
      // FlatList cannot change its number of columns.
      key={columnCount}
      ref={list}
      testID="preset list"
      data={presets}
      keyExtractor={getPresetId}
      renderItem={({item}) => <PresetRow preset={item} width={columnWidth} />}
      getItemLayout={(_, index) => ({
        length: rowStride,
        offset: index * rowStride,
        index,
      })}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
      initialNumToRender={Math.ceil(height / rowStride)}
      windowSize={RENDERED_SCREEN_COUNT}
      ListEmptyComponent={EmptyPresetList}
      // Only a finger dismisses it, not the scroll that follows a keystroke.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.content}
    />
  );
}
