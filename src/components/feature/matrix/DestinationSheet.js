import {DESTINATIONS} from '../../../constants/parameters';
import {OptionSheet} from '../../common/OptionSheet';

const GROUPS = [...new Set(DESTINATIONS.map(({group}) => group))].map(
  title => ({
    title,
    options: DESTINATIONS.filter(({group}) => group === title).map(
      ({path, label}) => ({value: path, label}),
    ),
  }),
);

export function DestinationSheet({title = 'Destination', ...props}) {
  return <OptionSheet title={title} groups={GROUPS} {...props} />;
}
