import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';
import packageInfo from '../../../../../package.json';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const CREDITS = [
  {
    name: 'Cello and flute recordings',
    detail:
      'Cello by flcellogrl, flute from VSCO 2 by Versilian Studios, as edited for tonejs-instruments by Nicholaus Brosowsky. CC BY 3.0 (creativecommons.org/licenses/by/3.0).',
  },
  {
    name: 'Other factory recordings',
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
    detail: '© Lucide Icons and Contributors (ISC); parts © Cole Bemis (MIT).',
  },
];

function Credits() {
  return CREDITS.map(({name, detail}) => (
    <View key={name} accessible>
      <Typography variant="control">{name}</Typography>
      <Typography variant="label" tone="textSecondary">
        {detail}
      </Typography>
    </View>
  ));
}

export function AboutCard() {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  return (
    <Card
      title="About"
      icon={Info}
      accessory={
        <Button
          title="Credits"
          onPress={() =>
            openSheet(Sheet, {title: 'Credits', children: <Credits />})
          }
        />
      }>
      <View accessible style={styles.content}>
        <Typography>Sirocco {packageInfo.version}</Typography>
        <Typography variant="label" tone="textSecondary">
          A six-voice granular synthesizer that works offline
        </Typography>
      </View>
    </Card>
  );
}
