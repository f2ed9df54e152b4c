import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

/** A state or an error inside a settings card. */
export function SettingNote({icon, title, detail, isError = false}) {
  const styles = useStyles();
  // Neither VoiceOver nor TalkBack reads an alert merely for appearing.
  useEffect(() => {
    if (isError) {
      AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
    }
  }, [detail, isError, title]);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.note, isError && styles.error]}>
      <Icon glyph={icon} tone={isError ? 'danger' : 'textActive'} />
      <View style={styles.text}>
        <Typography variant="control">{title}</Typography>
        <Typography variant="detail" tone="textSecondary">
          {detail}
        </Typography>
      </View>
    </View>
  );
}
