import {useState} from 'react';
import {View} from 'react-native';
import packageInfo from '../../../../../package.json';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const CREDITS = [
  {
    name: 'Factory recordings',
    detail: 'From Sonic Pi. CC0 1.0 (public domain).',
  },
  {
    name: 'Bricolage Grotesque',
    detail:
      '© 2022 The Bricolage Grotesque Project Authors. SIL Open Font License 1.1.',
  },
  {
    name: 'Inter',
    detail: '© 2020 The Inter Project Authors. SIL Open Font License 1.1.',
  },
  {
    name: 'miniaudio',
    detail:
      'Audio output and decoding, by David Reid. Public domain or MIT No Attribution.',
  },
  {
    name: 'stb_vorbis',
    detail: 'Ogg Vorbis decoding, by Sean Barrett. Public domain or MIT.',
  },
  {
    name: 'Lucide',
    detail:
      '© Lucide Icons and Contributors, ISC License. Icons derived from Feather © Cole Bemis, MIT License.',
  },
];

function CreditsSheet({onClose}) {
  return (
    <Sheet title="Credits" onClose={onClose}>
      {CREDITS.map(({name, detail}) => (
        <View key={name} accessible>
          <Typography variant="control">{name}</Typography>
          <Typography variant="detail" tone="textSecondary">
            {detail}
          </Typography>
        </View>
      ))}
    </Sheet>
  );
}

export function AboutCard() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card
      title="About"
      accessory={<Button title="Credits" onPress={() => setIsOpen(true)} />}>
      <Typography>Sirocco {packageInfo.version}</Typography>
      <Typography variant="label" tone="textSecondary" style={styles.summary}>
        A six-voice granular synthesizer. It works offline and collects no data.
      </Typography>
      {isOpen && <CreditsSheet onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
