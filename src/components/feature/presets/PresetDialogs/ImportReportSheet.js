import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';
import {ButtonRow} from '../../../common/ButtonRow';
import {Icon} from '../../../common/Icon';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const MAX_PROBLEM_COUNT = 30;
const MAX_WARNING_COUNT = 4;

function getTitle(importedCount, totalCount) {
  if (importedCount === 0) {
    return 'Nothing was imported';
  }
  return importedCount === totalCount
    ? 'Imported with changes'
    : `Imported ${importedCount} of ${totalCount} files`;
}

function limitLines(lines, maxCount) {
  return lines.length > maxCount
    ? [...lines.slice(0, maxCount), `And ${lines.length - maxCount} more.`]
    : lines;
}

function Problem({label, failure, warnings}) {
  const styles = useStyles();
  const lines = failure
    ? [failure.message, failure.detail].filter(Boolean)
    : limitLines([...new Set(warnings)], MAX_WARNING_COUNT);
  return (
    <View accessible style={styles.problem}>
      <Icon
        glyph={failure ? CircleAlert : Info}
        tone={failure ? 'danger' : 'textActive'}
      />
      <View style={styles.problemText}>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {label}
        </Typography>
        {lines.map(line => (
          <Typography key={line} variant="detail" tone="textSecondary">
            {line}
          </Typography>
        ))}
      </View>
    </View>
  );
}

export function ImportReportSheet({
  importedCount,
  totalCount,
  problems,
  onClose,
}) {
  return (
    <Sheet title={getTitle(importedCount, totalCount)} onClose={onClose}>
      {problems.slice(0, MAX_PROBLEM_COUNT).map((problem, index) => (
        <Problem key={index} {...problem} />
      ))}
      {problems.length > MAX_PROBLEM_COUNT && (
        <Typography tone="textSecondary">
          {`And ${problems.length - MAX_PROBLEM_COUNT} more files.`}
        </Typography>
      )}
      <ButtonRow buttons={[{title: 'Done', onPress: onClose}]} />
    </Sheet>
  );
}
