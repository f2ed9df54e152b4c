import {OptionSheet} from '../OptionSheet';

const DIVISION_GROUPS = [
  {title: 'Straight', pattern: /\d$/},
  {title: 'Dotted', pattern: /D$/},
  {title: 'Triplet', pattern: /T$/},
];

function groupOptions(options) {
  if (options[0].beats === undefined) {
    return [{options}];
  }
  return DIVISION_GROUPS.map(({title, pattern}) => ({
    title,
    options: options.filter(option => pattern.test(option.value)),
  }));
}

/** Picks one option of an enum `definition`, and closes. */
export function EnumSheet({definition, title = definition.label, ...props}) {
  return (
    <OptionSheet
      title={title}
      groups={groupOptions(definition.options)}
      {...props}
    />
  );
}
