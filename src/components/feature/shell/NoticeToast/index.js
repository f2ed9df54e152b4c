import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {noticeHidden} from '../../../../stores/slices/notice';
import {Button} from '../../../common/Button';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const KINDS = {
  info: {icon: Info, tone: 'textActive', durationMs: 4000},
  success: {icon: CircleCheck, tone: 'success', durationMs: 2500},
  error: {icon: CircleAlert, tone: 'danger', durationMs: 8000},
};

const BUTTON_DURATION_MS = 8000;

function NoticeCard({notice}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {icon, tone} = KINDS[notice.kind];
  const pressButton = () => {
    dispatch(noticeHidden(notice.id));
    dispatch(notice.button.action);
  };
  return (
    <View style={styles.card}>
      <Icon glyph={icon} tone={tone} />
      <View accessible role="alert" style={styles.text}>
        <Typography variant="control">{notice.message}</Typography>
        {notice.detail && (
          <Typography variant="detail" tone="textSecondary">
            {notice.detail}
          </Typography>
        )}
      </View>
      {notice.button && (
        <Button title={notice.button.title} onPress={pressButton} />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({props}) => <NoticeCard notice={props} />,
  // The library renders its default type until the first `show`.
  success: () => null,
};

// Toast.show addresses the Toast mounted last. Mounting one per notice makes
// that this instance's, when several plug-in views share the runtime.
function MountedNotice({notice}) {
  const dispatch = useDispatch();
  const {sizes, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  // Below the preset bar and each tab's first row of buttons.
  const topOffset = insets.top + 2 * sizes.touchTarget + spacing.md;
  useEffect(() => {
    Toast.show({
      type: 'notice',
      props: notice,
      topOffset,
      visibilityTime: notice.button
        ? BUTTON_DURATION_MS
        : KINDS[notice.kind].durationMs,
      onHide: () => dispatch(noticeHidden(notice.id)),
    });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }, [dispatch, notice, topOffset]);
  return <Toast config={TOAST_CONFIG} />;
}

export function NoticeToast() {
  const notice = useSelector(state => state.notice);
  return notice && <MountedNotice key={notice.id} notice={notice} />;
}
