import {ListItem} from '../../../common/ListItem';
import {formatRecordingDetail} from '../formatRecordingDetail';

/** `children` follow the recording's text. */
export function RecordingRow({recording, style, children}) {
  return (
    <ListItem
      title={recording.title}
      detail={formatRecordingDetail(recording)}
      style={style}>
      {children}
    </ListItem>
  );
}
