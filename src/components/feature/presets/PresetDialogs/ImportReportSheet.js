import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';
import {ButtonRow} from '../../../common/ButtonRow';
import {Icon} from '../../../common/Icon';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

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

/** Returns `{isFailure, lines, labels}` for each cause, failures first. */
function groupProblems(problems) {
  const groups = new Map();
  problems.forEach(({label, failure, warnings}) => {
    const lines = failure
      ? [failure.message, failure.detail].filter(Boolean)
      : limitLines([...new Set(warnings)], MAX_WARNING_COUNT);
    const key = lines.join('\n');
    if (!groups.has(key)) {
      groups.set(key, {isFailure: Boolean(failure), lines, labels: []});
    }
    groups.get(key).labels.push(label);
  });
  return [...groups.values()].sort(
    (group, other) => other.isFailure - group.isFailure,
  );
}

function ProblemGroup({isFailure, lines, labels}) {
  const styles = useStyles();
  return (
    <View style={styles.problem}>
      <Icon
        glyph={isFailure ? CircleAlert : Info}
        tone={isFailure ? 'danger' : 'textActive'}
      />
      <View style={styles.problemText}>
        <Typography variant="detail" tone={isFailure ? 'danger' : 'textActive'}>
          {lines.join('\n')}
        </Typography>
        {labels.map((label, index) => (
          <Typography key={index} variant="bodyStrong">
            {label}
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
      {groupProblems(problems).map((group, index) => (
        <ProblemGroup key={index} {...group} />
      ))}
      <ButtonRow buttons={[{title: 'Done', onPress: onClose}]} />
    </Sheet>
  );
}
