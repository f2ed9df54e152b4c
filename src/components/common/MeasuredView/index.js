import {View} from 'react-native';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {styles} from './style';

/** Fills its parent, and renders `children({width, height})` once measured. */
export function MeasuredView({style, children, ...props}) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View style={[styles.container, style]} onLayout={onLayout} {...props}>
      {/* Absolute, so that the content's size cannot hold the parent open. */}
      <View style={styles.content}>{size && children(size)}</View>
    </View>
  );
}
