import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {findParameter} from '../../../../constants/parameters';
import {selectSampleKind} from '../../../../stores/selectors';
import {correctSampleKind} from '../../../../stores/thunks/sampleEdits';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const KIND_OPTIONS = findParameter('sampleKind').options.filter(
  ({value}) => value !== 'auto',
);

export function KindControl({detectedKind}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const kind = useSelector(selectSampleKind);
  return (
    <View>
      <View style={styles.kindCaption}>
        <Typography variant="label" tone="textSecondary">
          Sounds like
        </Typography>
        {kind !== detectedKind && (
          <Typography variant="label" tone="textSecondary">
            {`Sirocco heard a ${detectedKind}`}
          </Typography>
        )}
      </View>
      <SegmentedControl
        label="Sounds like"
        options={KIND_OPTIONS}
        value={kind}
        onChange={value => dispatch(correctSampleKind(value))}
      />
    </View>
  );
}
